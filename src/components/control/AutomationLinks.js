import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {formatCount, SENSITIVITY_LABELS} from '../../domain/format';
import {
  getAppliedEntries,
  getScheduleTargetId,
  getTarget,
  getTargetLights,
  getTargetSyncState,
} from '../../domain/home';
import {MAX_ENTRY_COUNT} from '../../domain/schedules';
import {selectHome} from '../../redux/selectors';
import {Card} from '../common/Card';
import {Divider} from '../common/Divider';
import {LinkRow} from '../common/LinkRow';

const SYNC_LABELS = {synced: 'Synced', pending: 'Pending', failed: 'Failed'};

const describeSchedules = (home, targetId) => {
  const {length} = getAppliedEntries(home, targetId);
  if (length === 0) {
    return 'None yet';
  }
  const sourceId = getScheduleTargetId(home, targetId);
  const syncState = getTargetSyncState(home, targetId, {resource: 'schedules'});
  return [
    sourceId === targetId
      ? `${length} of ${MAX_ENTRY_COUNT}`
      : `From ${getTarget(home, sourceId).name}`,
    getTargetLights(home, targetId).length > 0 && SYNC_LABELS[syncState],
  ]
    .filter(Boolean)
    .join(' · ');
};

const describeAutoSetting = setting => {
  if (!setting?.enabled) {
    return 'Off';
  }
  const limit = setting.durationLimited
    ? ` · ${formatCount(setting.durationHours, 'hour')}`
    : '';
  return `On · ${SENSITIVITY_LABELS[setting.sensitivity]} sensitivity${limit}`;
};

/** The members of a zone can be switched apart from the zone's own setting. */
const describeAutoMode = (home, targetId) => {
  const setting = home.saved.autoSettings[targetId];
  const lights = getTargetLights(home, targetId);
  const autoCount = lights.filter(
    ({id}) => home.plans[id].mode === 'auto',
  ).length;
  const expectedCount = setting?.enabled ? lights.length : 0;
  const description =
    autoCount === expectedCount
      ? describeAutoSetting(setting)
      : `On for ${autoCount} of ${formatCount(lights.length, 'light')}`;
  const syncState = getTargetSyncState(home, targetId, {resource: 'auto'});
  return syncState === 'synced'
    ? description
    : `${SYNC_LABELS[syncState]} · ${description}`;
};

export const AutomationLinks = ({targetId}) => {
  const navigation = useNavigation();
  const schedulesText = useSelector(state =>
    describeSchedules(selectHome(state), targetId),
  );
  const autoText = useSelector(state =>
    describeAutoMode(selectHome(state), targetId),
  );
  return (
    <Card>
      <LinkRow
        icon="calendar-clock"
        title="Schedules"
        subtitle={schedulesText}
        onPress={() => navigation.navigate('schedules', {targetId})}
      />
      <Divider />
      <LinkRow
        icon="theme-light-dark"
        title="Auto mode"
        subtitle={autoText}
        onPress={() => navigation.navigate('autoMode', {targetId})}
      />
    </Card>
  );
};
