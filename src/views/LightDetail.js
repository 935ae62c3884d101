import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {Screen} from '../components/common/Screen';
import {ConnectionLine} from '../components/control/ConnectionLine';
import {LightMenu} from '../components/control/LightMenu';
import {RemoveLightDialog} from '../components/control/RemoveLightDialog';
import {TargetControls} from '../components/control/TargetControls';
import {useTargetName, useTargetSummary} from '../hooks/useTarget';
import {prepareConnection} from '../redux/thunks/commands';

export const LightDetail = ({route}) => {
  const {targetId} = route.params;
  const dispatch = useDispatch();
  const light = useSelector(state => state.saved.lights[targetId]);
  const zoneName = useTargetName(light.zoneId);
  const summary = useTargetSummary(targetId);
  const [isRemovalOpen, setIsRemovalOpen] = useState(false);
  const isOffline = !summary.isReachable;
  const isOnBluetooth = summary.connection === 'ble';

  useEffect(() => {
    if (isOnBluetooth) {
      dispatch(prepareConnection(targetId));
    }
  }, [dispatch, isOnBluetooth, targetId]);

  return (
    <Screen
      title={light.name}
      subtitle={zoneName}
      actions={
        <LightMenu
          light={light}
          isOffline={isOffline}
          onRemove={() => setIsRemovalOpen(true)}
        />
      }>
      <TargetControls targetId={targetId} summary={summary} />
      <ConnectionLine light={light} summary={summary} />
      <RemoveLightDialog
        light={light}
        isOffline={isOffline}
        isVisible={isRemovalOpen}
        onClose={() => setIsRemovalOpen(false)}
      />
    </Screen>
  );
};
