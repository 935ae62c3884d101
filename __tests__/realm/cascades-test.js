import omit from 'lodash/omit';
import {assignAddress, deleteLight} from '../../src/realm/lightRealm';
import {deleteAllRecords} from '../../src/realm/records';
import {deleteZone} from '../../src/realm/zoneRealm';
import {openSavedHome} from './fixtures';

test('deleting a light deletes its settings and sync records only', () => {
  const {snapshot, commitChanges} = openSavedHome();

  const nextSnapshot = commitChanges(transaction =>
    deleteLight(transaction, 'desk'),
  );

  expect(omit(nextSnapshot, 'scenes')).toEqual({
    lights: omit(snapshot.lights, 'desk'),
    zones: snapshot.zones,
    schedules: omit(snapshot.schedules, 'desk-entry'),
    autoSettings: omit(snapshot.autoSettings, 'desk'),
    syncRecords: omit(snapshot.syncRecords, 'desk:schedules', 'desk:auto'),
  });
});

test('deleting a light removes it from its scenes', () => {
  const {commitChanges} = openSavedHome();

  const {scenes} = commitChanges(transaction =>
    deleteLight(transaction, 'desk'),
  );

  expect(scenes.evening.states).toEqual([
    {lightId: 'door', isOn: true, brightness: 40},
  ]);
});

test('deleting a zone deletes its settings and keeps those of its members', () => {
  const {commitChanges} = openSavedHome();

  const {schedules, autoSettings} = commitChanges(transaction =>
    deleteZone(transaction, 'hall'),
  );

  expect(Object.keys(schedules)).toEqual(['desk-entry', 'door-entry']);
  expect(Object.keys(autoSettings)).toEqual(['desk', 'door']);
});

test('deleting a zone leaves its members ungrouped', () => {
  const {commitChanges} = openSavedHome();

  const {lights} = commitChanges(transaction =>
    deleteZone(transaction, 'hall'),
  );

  expect(lights).toMatchObject({desk: {zoneId: null}, door: {zoneId: null}});
});

test('an address belongs to the last light that received it', () => {
  const {commitChanges} = openSavedHome();
  const ipAddress = '192.168.1.42';

  const {lights} = commitChanges(transaction => {
    assignAddress(transaction, {deviceId: 'desk', ipAddress});
    assignAddress(transaction, {deviceId: 'door', ipAddress});
  });

  expect(lights).toMatchObject({desk: {ipAddress: null}, door: {ipAddress}});
});

test('deleting all records leaves Realm empty', () => {
  const {realm, commitChanges} = openSavedHome();

  commitChanges(deleteAllRecords);

  expect(realm.isEmpty).toBe(true);
});
