import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';

// A snapshot holds every record as a plain object: {[collection]: {[key]: record}}.
const COLLECTIONS = {
  lights: {schemaName: 'Light', keyName: 'id'},
  zones: {schemaName: 'Zone', keyName: 'id'},
  schedules: {schemaName: 'Schedule', keyName: 'id'},
  autoSettings: {schemaName: 'AutoSetting', keyName: 'targetId'},
  syncRecords: {schemaName: 'SyncRecord', keyName: 'id'},
  scenes: {schemaName: 'Scene', keyName: 'id'},
};

export const readSnapshot = realm =>
  mapValues(COLLECTIONS, ({schemaName, keyName}) =>
    Object.fromEntries(
      realm
        .objects(schemaName)
        .map(object => [object[keyName], object.toJSON()]),
    ),
  );

/** Rereads `keys`. Unchanged records and collections keep their identity. */
const refreshCollection = (realm, {schemaName}, records, keys) => {
  const changes = [...keys]
    .map(key => [key, realm.objectForPrimaryKey(schemaName, key)?.toJSON()])
    .filter(([key, record]) => !isEqual(record, records[key]));
  if (changes.length === 0) {
    return records;
  }
  const nextRecords = {...records};
  for (const [key, record] of changes) {
    if (record) {
      nextRecords[key] = record;
    } else {
      delete nextRecords[key];
    }
  }
  return nextRecords;
};

const createTransaction = (realm, initialSnapshot) => {
  const changedKeys = mapValues(COLLECTIONS, () => new Set());
  let snapshot = initialSnapshot;

  /** Creates the record, or updates the given properties of an existing one. */
  const putRecord = (collection, values) => {
    const {schemaName, keyName} = COLLECTIONS[collection];
    realm.create(schemaName, values, 'modified');
    changedKeys[collection].add(values[keyName]);
  };

  const deleteRecords = (collection, query = 'TRUEPREDICATE', ...args) => {
    const {schemaName, keyName} = COLLECTIONS[collection];
    const objects = realm.objects(schemaName).filtered(query, ...args);
    objects.forEach(object => changedKeys[collection].add(object[keyName]));
    realm.delete(objects);
  };

  /** Returns the snapshot with the changes made so far. */
  const getSnapshot = () => {
    for (const [collection, keys] of Object.entries(changedKeys)) {
      const records = refreshCollection(
        realm,
        COLLECTIONS[collection],
        snapshot[collection],
        keys,
      );
      if (records !== snapshot[collection]) {
        snapshot = {...snapshot, [collection]: records};
      }
      keys.clear();
    }
    return snapshot;
  };

  return {putRecord, deleteRecords, getSnapshot};
};

/**
 * Runs `applyChanges(transaction)` in one Realm write, and returns `snapshot`
 * with the changed records reread. If it throws, nothing is written.
 */
export const runTransaction = (realm, snapshot, applyChanges) => {
  const transaction = createTransaction(realm, snapshot);
  try {
    realm.write(() => applyChanges(transaction));
  } finally {
    // Realm does not cancel a transaction whose commit throws.
    if (realm.isInTransaction) {
      realm.cancelTransaction();
    }
  }
  return transaction.getSnapshot();
};

export const deleteAllRecords = transaction =>
  Object.keys(COLLECTIONS).forEach(collection =>
    transaction.deleteRecords(collection),
  );
