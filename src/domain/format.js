import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';
import updateLocale from 'dayjs/plugin/updateLocale';
import sortBy from 'lodash/sortBy';
import {isActiveNextDay} from './schedules';
import {
  DAY_NAMES,
  EVERY_DAY,
  getDayIndex,
  getDayIndexes,
  hasDay,
  MINUTES_PER_DAY,
  SHORT_DAY_NAMES,
  WEEKDAYS,
  WEEKEND,
} from './week';

dayjs.extend(relativeTime);
dayjs.extend(updateLocale);
dayjs.updateLocale('en', {
  relativeTime: {...dayjs.Ls.en.relativeTime, m: '1 min', mm: '%d min'},
});

const JUST_NOW_MS = 60000;
const MAX_LISTED_NAME_COUNT = 3;

export const MODE_LABELS = {
  manual: 'Manual',
  schedule: 'Schedule',
  auto: 'Auto',
};

export const SENSITIVITY_LABELS = {low: 'Low', medium: 'Medium', high: 'High'};

const CONNECTION_LABELS = {
  wifi: 'Wi-Fi',
  ble: 'Bluetooth',
  connecting: 'Connecting…',
};

export const formatCount = (count, noun) =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

export const formatLevel = level => (level > 0 ? `${level}%` : 'Off');

/** Returns "A", "A and B", "A, B and C" or "A, B and 2 more". */
export const formatNames = (records, maxNameCount = MAX_LISTED_NAME_COUNT) => {
  const names = records.map(record => record.name);
  const listedCount = maxNameCount - 1;
  const items =
    names.length > maxNameCount
      ? [...names.slice(0, listedCount), `${names.length - listedCount} more`]
      : names;
  return items.length > 1
    ? `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`
    : items.join('');
};

export const formatElapsedTime = (timestampMs, nowMs) =>
  nowMs - timestampMs < JUST_NOW_MS
    ? 'just now'
    : dayjs(timestampMs).from(nowMs);

export const formatConnection = ({connection, offlineLastSeenAt}, nowMs) => {
  if (connection !== 'offline') {
    // A zone without members has no connection.
    return CONNECTION_LABELS[connection] ?? 'No lights';
  }
  return offlineLastSeenAt === null
    ? 'Offline'
    : `Offline – last seen ${formatElapsedTime(offlineLastSeenAt, nowMs)}`;
};

// 15 January has no daylight saving change, so each of its minutes exists.
export const formatTime = (minute, uses24HourClock) =>
  dayjs(new Date(2001, 0, 15, 0, minute % MINUTES_PER_DAY)).format(
    uses24HourClock ? 'HH:mm' : 'h:mm A',
  );

export const formatTimeRange = ({startMinute, endMinute}, uses24HourClock) =>
  [startMinute, endMinute]
    .map(minute => formatTime(minute, uses24HourClock))
    .join(' – ');

export const formatDays = days => {
  const label = {
    [EVERY_DAY]: 'Every day',
    [WEEKDAYS]: 'Weekdays',
    [WEEKEND]: 'Weekends',
  }[days];
  if (label) {
    return label;
  }
  const indexes = getDayIndexes(days);
  const names = indexes.map(index => SHORT_DAY_NAMES[index]);
  const lastIndex = indexes.length - 1;
  const isRange =
    indexes.length > 2 && indexes[lastIndex] - indexes[0] === lastIndex;
  return isRange ? `${names[0]}–${names[lastIndex]}` : names.join(', ');
};

/** Describes a result of `getNextChange` for a light that is on or off now. */
export const formatNextChange = (change, {isOn, uses24HourClock}) => {
  const time = formatTime(change.weekMinute, uses24HourClock);
  const dayAndTime = `${SHORT_DAY_NAMES[getDayIndex(change.weekMinute)]} ${time}`;
  if (change.isOn) {
    return `${isOn ? 'Schedule starts' : 'Turns on'} ${dayAndTime}`;
  }
  const end = change.minutesUntil < MINUTES_PER_DAY ? time : dayAndTime;
  return `${isOn ? 'On until' : 'Schedule ends'} ${end}`;
};

/** Returns a short axis label for `hour`, 0-24. */
export const formatHour = (hour, uses24HourClock) =>
  uses24HourClock
    ? String(hour).padStart(2, '0')
    : `${hour % 12 || 12}${hour % 24 < 12 ? 'a' : 'p'}`;

/** The timeline's text equivalent. An overnight entry is on both days. */
export const formatWeek = (entries, uses24HourClock) => {
  const enabledEntries = sortBy(
    entries.filter(entry => entry.enabled),
    'startMinute',
  );
  return DAY_NAMES.map((dayName, dayIndex) => {
    const previousDayIndex = (dayIndex + 6) % 7;
    const periods = [
      ...enabledEntries
        .filter(isActiveNextDay)
        .filter(entry => hasDay(entry.days, previousDayIndex))
        .map(
          entry =>
            `until ${formatTime(entry.endMinute, uses24HourClock)} at ${entry.brightness}%`,
        ),
      ...enabledEntries
        .filter(entry => hasDay(entry.days, dayIndex))
        .map(
          entry =>
            `${formatTimeRange(entry, uses24HourClock)} at ${entry.brightness}%`,
        ),
    ];
    return `${dayName}: ${periods.join(', ') || 'nothing scheduled'}.`;
  }).join(' ');
};
