import {useSelector} from 'react-redux';
import {formatConnection, formatNextChange} from '../../domain/format';
import {getAppliedEntries} from '../../domain/home';
import {getNextChange} from '../../domain/schedules';
import {getWeekMinute} from '../../domain/week';
import {useNow} from '../../hooks/useNow';
import {selectHome, selectUses24HourClock} from '../../redux/selectors';
import {AppText} from '../common/AppText';

const describeMix = ({isMixed, litCount, lightCount, offlineCount}) => {
  const reachableCount = lightCount - offlineCount;
  const mix =
    litCount < reachableCount
      ? `${litCount} of ${reachableCount} on`
      : 'Mixed levels';
  return [isMixed && mix, offlineCount > 0 && `${offlineCount} offline`];
};

/** The line under the level: why it is what it is, and what happens next. */
export const TargetCaption = ({targetId, summary}) => {
  const nowMs = useNow();
  const uses24HourClock = useSelector(selectUses24HourClock);
  const entries = useSelector(state =>
    getAppliedEntries(selectHome(state), targetId),
  );
  const {connection, isOn, isReachable, mode} = summary;
  const nextChange =
    mode === 'schedule' &&
    getNextChange(entries, getWeekMinute(nowMs), {isOff: !isOn});

  const parts = isReachable
    ? [
        connection === 'ble' && 'Last known',
        connection === 'connecting' && formatConnection(summary, nowMs),
        ...describeMix(summary),
        nextChange && formatNextChange(nextChange, {isOn, uses24HourClock}),
        mode === 'schedule' && !nextChange && 'Follows the schedules',
        mode === 'auto' && 'Follows the daylight',
      ]
    : [formatConnection(summary, nowMs)];

  return (
    <AppText variant="caption" color="onSurfaceVariant">
      {parts.filter(Boolean).join(' · ') || 'Stays as you set it'}
    </AppText>
  );
};
