import {useCallback} from 'react';
import {shallowEqual, useSelector} from 'react-redux';
import {IconButton} from '../components/common/IconButton';
import {Screen} from '../components/common/Screen';
import {SectionTitle} from '../components/common/SectionTitle';
import {StateMessage} from '../components/common/StateMessage';
import {AutomationLinks} from '../components/control/AutomationLinks';
import {TargetControls} from '../components/control/TargetControls';
import {TargetCard} from '../components/home/TargetCard';
import {formatCount} from '../domain/format';
import {useTargetName, useTargetSummary} from '../hooks/useTarget';
import {selectTargetLightIds} from '../redux/selectors';

export const ZoneDetail = ({navigation, route}) => {
  const {targetId} = route.params;
  const name = useTargetName(targetId);
  const summary = useTargetSummary(targetId);
  const lightIds = useSelector(
    state => selectTargetLightIds(state, targetId),
    shallowEqual,
  );
  const hasLights = lightIds.length > 0;

  const editZone = () => navigation.navigate('zoneEdit', {targetId});

  const openLight = useCallback(
    (targetType, lightId) =>
      navigation.navigate('lightDetail', {targetId: lightId}),
    [navigation],
  );

  const list = {
    data: lightIds,
    keyExtractor: lightId => lightId,
    renderItem: ({item}) => (
      <TargetCard targetType="light" targetId={item} onOpen={openLight} />
    ),
    initialNumToRender: 4,
  };

  return (
    <Screen
      title={name}
      subtitle={hasLights && formatCount(lightIds.length, 'light')}
      actions={
        <IconButton
          icon="pencil-outline"
          label="Edit"
          color="onHeader"
          onPress={editZone}
        />
      }
      list={hasLights && list}>
      {hasLights ? (
        <>
          <TargetControls targetId={targetId} summary={summary} />
          <SectionTitle title="Lights in this zone" />
        </>
      ) : (
        <>
          <StateMessage
            icon="lightbulb-group-outline"
            title="No lights in this zone"
            message="Choose the lights that you want to control together."
            action={{label: 'Choose lights', onPress: editZone}}
          />
          <AutomationLinks targetId={targetId} />
        </>
      )}
    </Screen>
  );
};
