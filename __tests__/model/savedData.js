import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';

// Reads `saved`, the app's records by collection and key.

const ENTRY_FIELDS = [
  'days',
  'startMinute',
  'endMinute',
  'brightness',
  'enabled',
];
const AUTO_FIELDS = [
  'enabled',
  'sensitivity',
  'durationLimited',
  'durationHours',
];

export const getSavedEntries = (saved, targetId) =>
  sortBy(
    Object.values(saved.schedules).filter(entry => entry.targetId === targetId),
    ['sortIndex', 'id'],
  );

const readSettings = (saved, id) => ({
  entries: getSavedEntries(saved, id).map(entry => pick(entry, ENTRY_FIELDS)),
  auto:
    id in saved.autoSettings ? pick(saved.autoSettings[id], AUTO_FIELDS) : null,
});

/** Converts `saved` to the form of the model. */
export const convertToModel = saved => ({
  lights: keyBy(
    Object.values(saved.lights).map(light => ({
      key: light.deviceId,
      name: light.name,
      zoneKey: light.zoneId,
      isPaused: light.areSchedulesPaused,
      ...readSettings(saved, light.id),
    })),
    'key',
  ),
  zones: mapValues(saved.zones, ({id, name}) => ({
    key: id,
    name,
    ...readSettings(saved, id),
  })),
  scenes: mapValues(saved.scenes, ({id, name, states}) => ({
    key: id,
    name,
    levels: Object.fromEntries(
      states.map(state => [
        saved.lights[state.lightId]?.deviceId,
        state.brightness,
      ]),
    ),
  })),
});

/** Lists the records that refer to a light or a zone that does not exist. */
export const findOrphans = saved => {
  const targetsByType = {light: saved.lights, zone: saved.zones};
  const hasNoTarget = ({targetType, targetId}) =>
    !(targetId in targetsByType[targetType]);
  const hasNoLight = ({lightId}) => !(lightId in saved.lights);
  return [
    ...Object.values(saved.schedules).filter(hasNoTarget),
    ...Object.values(saved.autoSettings).filter(hasNoTarget),
    ...Object.values(saved.syncRecords).filter(hasNoLight),
    ...Object.values(saved.scenes)
      .flatMap(scene => scene.states)
      .filter(hasNoLight),
    ...Object.values(saved.lights).filter(
      ({zoneId}) => zoneId !== null && !(zoneId in saved.zones),
    ),
  ];
};
