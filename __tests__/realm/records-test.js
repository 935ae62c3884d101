import {updateLight} from '../../src/realm/lightRealm';
import {readSnapshot} from '../../src/realm/records';
import {deleteTargetSchedules} from '../../src/realm/scheduleRealm';
import {deleteZone, putZone} from '../../src/realm/zoneRealm';
import {openSavedHome, putSettings} from './fixtures';

const QUERY_TEXT = 'Kim’s "den" \\ $0\' OR TRUEPREDICATE OR id == \'';

test('the returned snapshot equals what Realm holds', () => {
  const {realm, commitChanges} = openSavedHome();

  const nextSnapshot = commitChanges(transaction => {
    deleteZone(transaction, 'hall');
    putZone(transaction, {id: 'loft', name: 'Loft'});
  });

  expect(nextSnapshot).toEqual(readSnapshot(realm));
});

test('a transaction that throws writes nothing', () => {
  const {realm, snapshot, commitChanges} = openSavedHome();

  expect(() =>
    commitChanges(transaction => {
      deleteZone(transaction, 'hall');
      throw new Error('The transaction was interrupted');
    }),
  ).toThrow('interrupted');

  expect(readSnapshot(realm)).toEqual(snapshot);
});

test('a value of the wrong type rolls back the earlier changes', () => {
  const {realm, snapshot, commitChanges} = openSavedHome();

  expect(() =>
    commitChanges(transaction => {
      updateLight(transaction, 'desk', {name: 'Study'});
      updateLight(transaction, 'door', {brightness: 'high'});
    }),
  ).toThrow('number');

  expect(readSnapshot(realm)).toEqual(snapshot);
});

test('an update keeps the properties that it does not name', () => {
  const {snapshot, commitChanges} = openSavedHome();

  const {lights} = commitChanges(transaction =>
    updateLight(transaction, 'desk', {name: 'Study'}),
  );

  expect(lights.desk).toEqual({...snapshot.lights.desk, name: 'Study'});
});

test('unchanged records and collections keep their identity', () => {
  const {snapshot, commitChanges} = openSavedHome();

  const {lights, schedules} = commitChanges(transaction =>
    updateLight(transaction, 'desk', {name: 'Study'}),
  );

  expect(lights.door).toBe(snapshot.lights.door);
  expect(schedules).toBe(snapshot.schedules);
});

test('writing equal values returns the same snapshot', () => {
  const {snapshot, commitChanges} = openSavedHome();

  const nextSnapshot = commitChanges(transaction =>
    putZone(transaction, {id: 'hall', name: 'Hall'}),
  );

  expect(nextSnapshot).toBe(snapshot);
});

test('a name with quotes and query syntax is saved as text', () => {
  const {realm, commitChanges} = openSavedHome();

  commitChanges(transaction =>
    putZone(transaction, {id: 'hall', name: QUERY_TEXT}),
  );

  expect(readSnapshot(realm).zones.hall.name).toBe(QUERY_TEXT);
});

test('a query argument with quotes matches only itself', () => {
  const {snapshot, commitChanges} = openSavedHome();

  const {schedules} = commitChanges(transaction => {
    putSettings(transaction, {targetType: 'zone', targetId: QUERY_TEXT});
    deleteTargetSchedules(transaction, QUERY_TEXT);
  });

  expect(schedules).toEqual(snapshot.schedules);
});
