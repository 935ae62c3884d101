import {shallowEqual, useDispatch, useSelector} from 'react-redux';
import {v4 as createUuid} from 'uuid';
import {AppButton} from '../components/common/AppButton';
import {Card} from '../components/common/Card';
import {ChoiceRow} from '../components/common/ChoiceRow';
import {DeleteAction} from '../components/common/DeleteAction';
import {Hint} from '../components/common/Hint';
import {NameField} from '../components/common/NameField';
import {Screen} from '../components/common/Screen';
import {SectionTitle} from '../components/common/SectionTitle';
import {UnsavedChangesDialog} from '../components/common/UnsavedChangesDialog';
import {IdentifyButton} from '../components/control/IdentifyButton';
import {getOwnEntries, getTargetLights} from '../domain/home';
import {toggleId} from '../domain/selection';
import {useEditForm} from '../hooks/useEditForm';
import {selectHome, selectOfflineLightIds} from '../redux/selectors';
import {removeZone, saveZone} from '../redux/thunks/zones';

const describeMembersRule = (home, zoneId) => {
  if (home.lights.length === 0) {
    return 'You have no lights yet. You can choose this zone when you add one.';
  }
  return getOwnEntries(home, zoneId).length > 0
    ? 'Lights in this zone follow its schedules. A light that leaves follows its own again.'
    : 'A light can be in one zone at a time.';
};

/** Parameters: {targetId} to edit a zone, or an optional {initialLightIds}. */
export const ZoneEdit = ({route}) => {
  const {targetId, initialLightIds = []} = route.params ?? {};
  const dispatch = useDispatch();
  const home = useSelector(selectHome);
  const offlineIds = useSelector(selectOfflineLightIds, shallowEqual);
  const zone = home.saved.zones[targetId];
  const form = useEditForm(() => ({
    id: targetId ?? createUuid(),
    name: zone?.name ?? '',
    lightIds: zone
      ? getTargetLights(home, targetId)
          .map(({id}) => id)
          .sort()
      : initialLightIds,
  }));
  const {id: zoneId, lightIds} = form.values;

  const renderLight = ({item: light}) => {
    const isChecked = lightIds.includes(light.id);
    const isOffline = offlineIds.includes(light.id);
    const otherZone = light.zoneId !== zoneId && home.saved.zones[light.zoneId];
    const zoneNote =
      otherZone && `${isChecked ? 'Moves here from' : 'In'} ${otherZone.name}`;
    return (
      <Card>
        <ChoiceRow
          title={light.name}
          subtitle={[zoneNote, isOffline && 'Offline']
            .filter(Boolean)
            .join(' · ')}
          isChecked={isChecked}
          onPress={() =>
            form.updateValues({lightIds: toggleId(lightIds, light.id)})
          }
          control={<IdentifyButton light={light} isDisabled={isOffline} />}
        />
      </Card>
    );
  };

  return (
    <Screen
      title={zone ? 'Edit zone' : 'New zone'}
      actions={
        zone && (
          <DeleteAction
            label="Delete zone"
            name={zone.name}
            consequence="The zone’s schedules are deleted. Its lights stay, ungrouped, and follow their own schedules again."
            onDelete={() => dispatch(removeZone(targetId))}
          />
        )
      }
      list={{data: home.lights, renderItem: renderLight}}
      footer={
        <AppButton
          label="Save"
          onPress={() => form.submitEdit(saveZone(form.values))}
        />
      }>
      <NameField form={form} />
      <SectionTitle title="Lights" />
      <Hint>{describeMembersRule(home, zoneId)}</Hint>
      <UnsavedChangesDialog guard={form.guard} />
    </Screen>
  );
};
