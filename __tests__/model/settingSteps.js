import fc from 'fast-check';
import {saveAutoSetting, setMode} from '../../src/redux/thunks/modes';
import {
  applyQuickSetup,
  copySchedules,
  removeSchedule,
  restoreSchedule,
  saveSchedule,
} from '../../src/redux/thunks/schedules';
import {
  defineStepOn,
  getTargetKeys,
  indexArbitrary,
  indexesArbitrary,
  pickItems,
} from './choices';
import * as rules from './model';
import {getSavedEntries} from './savedData';
import {applyEdit, getId, takeSequenceNumber} from './world';

// Few values, so that an edit often returns to a payload that was sent before.
const TIME_FIELDS = {
  startMinute: fc.constantFrom(420, 721, 1080, 1380),
  endMinute: fc.constantFrom(480, 0, 722, 1080),
};
const brightnessArbitrary = fc.constantFrom(40, 100);
const entryArbitrary = fc.record({
  ...TIME_FIELDS,
  days: fc.constantFrom(1, 2, 4, 8, 16, 32, 64, 96, 0),
  brightness: brightnessArbitrary,
  enabled: fc.boolean(),
});

/** Leaves out a light that shows its zone's entries read-only. */
const getEditableKeys = world =>
  getTargetKeys(world).filter(
    key => rules.getScheduleOwner(world.model, key).key === key,
  );

const getEntries = (world, key) => rules.getTarget(world.model, key).entries;

const getKeysWithEntries = world =>
  getEditableKeys(world).filter(key => getEntries(world, key).length > 0);

/** Defines a step on one entry: {key, entryIndex, entries, savedEntry}. */
const defineEntryStep = ({weight, fields, runStep}) =>
  defineStepOn(getKeysWithEntries, {
    weight,
    fields: {entryIndex: indexArbitrary, ...fields},
    runStep: (world, key, values) => {
      const entries = getEntries(world, key);
      const entryIndex = values.entryIndex % entries.length;
      const {saved} = world.process.store.getState();
      const savedEntry = getSavedEntries(saved, getId(world, key))[entryIndex];
      runStep(world, {key, entryIndex, entries, savedEntry}, values);
    },
  });

const updateEntry = (world, {key, entryIndex, entries, savedEntry}, entry) =>
  applyEdit(
    world,
    model =>
      rules.setEntries(model, key, entries.with(entryIndex, entry), {
        isResuming: entry.enabled,
      }),
    saveSchedule({...entry, id: savedEntry.id, targetId: savedEntry.targetId}),
  );

const replaceEntries = (model, key, entries) =>
  rules.setEntries(model, key, entries, {
    isResuming: entries.some(entry => entry.enabled),
  });

export const SETTING_STEPS = {
  addEntry: defineStepOn(getEditableKeys, {
    weight: 12,
    fields: {entry: entryArbitrary},
    runStep: (world, key, {entry}) => {
      const id = `entry-${takeSequenceNumber(world)}`;
      const entries = [...getEntries(world, key), entry];
      world.deletion = null;
      applyEdit(
        world,
        model =>
          rules.setEntries(model, key, entries, {isResuming: entry.enabled}),
        saveSchedule({...entry, id, targetId: getId(world, key)}),
      );
    },
  }),
  editEntry: defineEntryStep({
    weight: 3,
    fields: {entry: entryArbitrary},
    runStep: (world, choice, {entry}) => updateEntry(world, choice, entry),
  }),
  toggleEntry: defineEntryStep({
    weight: 6,
    runStep: (world, choice) => {
      const entry = choice.entries[choice.entryIndex];
      updateEntry(world, choice, {...entry, enabled: !entry.enabled});
    },
  }),
  deleteEntry: defineEntryStep({
    weight: 5,
    runStep: (world, choice) => {
      const {key, entryIndex, entries, savedEntry} = choice;
      const isSaved = applyEdit(
        world,
        model => rules.setEntries(model, key, entries.toSpliced(entryIndex, 1)),
        removeSchedule(savedEntry.id),
      );
      world.deletion = isSaved ? choice : null;
    },
  }),
  // Undo is offered until an entry is created or another one is deleted.
  undoDeletion: {
    weight: 4,
    runStep: world => {
      if (!world.deletion) {
        return;
      }
      const {key, entryIndex, entries, savedEntry} = world.deletion;
      world.deletion = null;
      const isTargetSaved =
        rules.getTarget(world.model, key) &&
        getId(world, key) === savedEntry.targetId;
      const getRestoredEntries = () =>
        getEntries(world, key).toSpliced(entryIndex, 0, entries[entryIndex]);
      applyEdit(
        world,
        model =>
          isTargetSaved
            ? rules.setEntries(model, key, getRestoredEntries())
            : rules.REJECTED,
        restoreSchedule(savedEntry),
      );
    },
  },
  applyQuickSetup: defineStepOn(getEditableKeys, {
    weight: 4,
    fields: {
      weekday: fc.record(TIME_FIELDS),
      weekend: fc.record(TIME_FIELDS),
      brightness: brightnessArbitrary,
    },
    runStep: (world, key, {weekday, weekend, brightness}) => {
      const entries = [
        {...weekday, days: 0b0011111, brightness, enabled: true},
        {...weekend, days: 0b1100000, brightness, enabled: true},
      ];
      world.deletion = null;
      applyEdit(
        world,
        model => replaceEntries(model, key, entries),
        applyQuickSetup(getId(world, key), {weekday, weekend, brightness}),
      );
    },
  }),
  copySchedules: defineStepOn(getTargetKeys, {
    weight: 3,
    fields: {targetIndexes: indexesArbitrary},
    runStep: (world, sourceKey, {targetIndexes}) => {
      const {entries} = rules.getScheduleOwner(world.model, sourceKey);
      const keys = pickItems(
        getTargetKeys(world).filter(key => key !== sourceKey),
        targetIndexes,
      );
      const targetIds = keys.map(key => getId(world, key));
      world.deletion = null;
      applyEdit(
        world,
        model => keys.forEach(key => replaceEntries(model, key, entries)),
        copySchedules(getId(world, sourceKey), targetIds),
      );
    },
  }),
  saveAutoSetting: defineStepOn(getTargetKeys, {
    weight: 7,
    fields: {
      auto: fc.record({
        enabled: fc.boolean(),
        sensitivity: fc.constantFrom('medium', 'high'),
        durationLimited: fc.boolean(),
        durationHours: fc.constantFrom(4, 12),
      }),
    },
    runStep: (world, key, {auto}) =>
      applyEdit(
        world,
        model => rules.setAuto(model, key, auto),
        saveAutoSetting(getId(world, key), auto),
      ),
  }),
  setMode: defineStepOn(getTargetKeys, {
    weight: 7,
    fields: {mode: fc.constantFrom('manual', 'schedule', 'auto')},
    runStep: (world, key, {mode}) =>
      applyEdit(
        world,
        model => rules.setMode(model, key, mode),
        setMode(getId(world, key), mode),
      ),
  }),
};
