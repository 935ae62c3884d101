import {DAYS} from './days';

const ROOM_NAMES = [
  'Living room',
  'Kitchen',
  'Dining room',
  'Bedroom',
  'Guest room',
  'Office',
  'Hallway',
  'Bathroom',
  'Basement',
  'Garden',
];

/**
 * Describes `lightCount` lights named "Light N", all on and on Wi-Fi, spread
 * evenly over `zoneCount` zones. With no zone they are ungrouped.
 */
export const createHomeOfSize = (lightCount, {zoneCount = 0} = {}) => {
  const zones = Array.from({length: zoneCount}, (_, index) => ({
    name: ROOM_NAMES[index] ?? `Zone ${index + 1}`,
  }));
  const lights = Array.from({length: lightCount}, (_, index) => ({
    name: `Light ${index + 1}`,
    zone: zones[Math.floor((index * zoneCount) / lightCount)]?.name,
    on: true,
  }));
  return {zones, lights};
};

const LIVING_ROOM_SCHEDULES = [
  {days: DAYS.weekdays, startMinute: 390, endMinute: 8 * 60, brightness: 60},
  {
    days: DAYS.weekdays - DAYS.friday,
    startMinute: 18 * 60,
    endMinute: 22 * 60,
    brightness: 80,
  },
  {
    days: DAYS.friday + DAYS.saturday,
    startMinute: 19 * 60,
    endMinute: 60,
    brightness: 40,
  },
];

const FAMILY_HOME = {
  zones: [
    {name: 'Living room', schedules: LIVING_ROOM_SCHEDULES},
    {name: 'Bedroom'},
  ],
  lights: [
    ...['Ceiling', 'Floor lamp', 'Bookshelf', 'TV backlight'].map(name => ({
      name,
      zone: 'Living room',
      on: true,
      brightness: 80,
    })),
    ...['Bedside left', 'Bedside right'].map(name => ({
      name,
      zone: 'Bedroom',
      brightness: 40,
    })),
    {
      name: 'Porch',
      on: true,
      brightness: 40,
      auto: {durationLimited: true},
      device: {isWifiReachable: false, ambient: 35, rssi: -71},
    },
    {
      name: 'Garage',
      lastSeenMinutesAgo: 12,
      device: {isWifiReachable: false, isBleReachable: false, rssi: -86},
    },
    {name: 'Desk lamp'},
  ],
  scenes: [
    {
      name: 'Movie night',
      icon: 'movie-open',
      states: {
        Ceiling: {on: false, brightness: 80},
        'Floor lamp': {brightness: 20},
        Bookshelf: {on: false, brightness: 80},
        'TV backlight': {brightness: 40},
      },
    },
    {
      name: 'Reading',
      icon: 'book-open-variant',
      states: {
        Ceiling: {brightness: 40},
        'Floor lamp': {brightness: 100},
        'Desk lamp': {brightness: 80},
      },
    },
  ],
};

/** Descriptions for `seedHome`, by the value of the preview's `?scenario=`. */
export const SCENARIOS = {
  empty: {newDeviceCount: 3},
  single: {lights: [{name: 'Desk lamp', on: true, brightness: 30}]},
  home: FAMILY_HOME,
  large: createHomeOfSize(50, {zoneCount: 10}),
};
