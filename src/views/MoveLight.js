import {useSelector} from 'react-redux';
import {AppButton} from '../components/common/AppButton';
import {Banner} from '../components/common/Banner';
import {Screen} from '../components/common/Screen';
import {UnsavedChangesDialog} from '../components/common/UnsavedChangesDialog';
import {ZoneOptions} from '../components/setup/ZoneOptions';
import {formatCount} from '../domain/format';
import {getOwnEntries, isPausedInZone} from '../domain/home';
import {useEditForm} from '../hooks/useEditForm';
import {selectHome} from '../redux/selectors';
import {moveLight} from '../redux/thunks/zones';

const describeSchedules = (home, light, zoneId) => {
  const zoneCount = getOwnEntries(home, zoneId).length;
  const ownCount = getOwnEntries(home, light.id).length;
  if (zoneCount > 0) {
    const zoneName = home.saved.zones[zoneId].name;
    const ownNote = ownCount > 0 ? ' Its own are kept for when it leaves.' : '';
    return `${light.name} uses the ${formatCount(zoneCount, 'schedule')} of ${zoneName}.${ownNote}`;
  }
  return ownCount > 0
    ? `${light.name} uses its own ${formatCount(ownCount, 'schedule')}.`
    : `${light.name} has no schedules.`;
};

const describeMode = (home, light, zoneId) => {
  const isMoving = zoneId !== light.zoneId;
  const hasEntries = [zoneId, light.id].some(
    id => getOwnEntries(home, id).length > 0,
  );
  const pauseNote = hasEntries ? ', so the schedules are paused.' : '.';
  if (isMoving && home.saved.autoSettings[zoneId]?.enabled) {
    return `It takes the zone’s auto mode${pauseNote}`;
  }
  if (!hasEntries) {
    return null;
  }
  if (home.plans[light.id].mode === 'auto') {
    return `It stays in Auto mode${pauseNote}`;
  }
  const isPaused = isMoving
    ? isPausedInZone(home, light.id, zoneId)
    : light.areSchedulesPaused;
  return isPaused ? `It will be in Manual mode${pauseNote}` : null;
};

export const MoveLight = ({navigation, route}) => {
  const {targetId} = route.params;
  const home = useSelector(selectHome);
  const light = home.saved.lights[targetId];
  const form = useEditForm({zoneId: light.zoneId});
  const {zoneId} = form.values;

  const createZone = () =>
    form.guard.leaveScreen(() =>
      navigation.replace('zoneEdit', {initialLightIds: [targetId]}),
    );

  return (
    <Screen
      title="Move to zone"
      subtitle={light.name}
      footer={
        <AppButton
          label="Save"
          onPress={() => form.submitEdit(moveLight(targetId, zoneId))}
        />
      }>
      <Banner
        icon="calendar-clock"
        title="With this choice"
        message={[
          describeSchedules(home, light, zoneId),
          describeMode(home, light, zoneId),
        ]
          .filter(Boolean)
          .join(' ')}
      />
      <ZoneOptions
        zoneId={zoneId}
        onChange={id => form.updateValues({zoneId: id})}
      />
      <AppButton
        variant="text"
        icon="plus"
        label="New zone"
        onPress={createZone}
      />
      <UnsavedChangesDialog guard={form.guard} />
    </Screen>
  );
};
