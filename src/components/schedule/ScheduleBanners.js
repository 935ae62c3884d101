import {useNavigation} from '@react-navigation/native';
import {useDispatch, useSelector} from 'react-redux';
import {formatNames} from '../../domain/format';
import {
  getAppliedEntries,
  getScheduleTargetId,
  getTarget,
  getTargetLights,
} from '../../domain/home';
import {selectHome} from '../../redux/selectors';
import {setMode} from '../../redux/thunks/modes';
import {Banner} from '../common/Banner';

const describePause = (home, pausedLights, lightCount) => {
  const isAuto = pausedLights.every(({id}) => home.plans[id].mode === 'auto');
  const modeName = isAuto ? 'Auto mode' : 'Manual mode';
  return pausedLights.length < lightCount
    ? `They don’t run on ${formatNames(pausedLights)}, because of the mode.`
    : `They don’t run while ${modeName} is on.`;
};

/** Says when the list belongs to the light's zone, and when it is paused. */
export const ScheduleBanners = ({targetId}) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const home = useSelector(selectHome);
  const sourceId = getScheduleTargetId(home, targetId);
  const lights = getTargetLights(home, targetId);
  const pausedLights = getAppliedEntries(home, targetId).some(
    entry => entry.enabled,
  )
    ? lights.filter(({id}) => home.plans[id].mode !== 'schedule')
    : [];

  // Without the focus check, a double tap pushes the screen twice.
  const openZoneSchedules = () =>
    navigation.isFocused() &&
    navigation.push('schedules', {targetId: sourceId});

  return (
    <>
      {sourceId !== targetId && (
        <Banner
          icon="lightbulb-group-outline"
          title={`From ${getTarget(home, sourceId).name}`}
          message="This light follows its zone’s schedules. You can change them there."
          action={{
            label: 'Open zone schedules',
            onPress: openZoneSchedules,
          }}
        />
      )}
      {pausedLights.length > 0 && (
        <Banner
          icon="pause-circle-outline"
          title="Schedules are paused"
          message={describePause(home, pausedLights, lights.length)}
          action={{
            label: 'Resume schedules',
            onPress: () => dispatch(setMode(targetId, 'schedule')),
          }}
        />
      )}
    </>
  );
};
