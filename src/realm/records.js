import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';
import {COLLECTIONS} from './schemas';

// A snapshot holds every record as a plain object: {[collection]: {[key]: record}}.

// Reading the schema's properties is faster than `toJSON`, which enumerates them.
const toRecord = (object, {properties}) =>
  object &&
  mapValues(properties, (type, name) =>
    type.endsWith('[]') ? object[name].toJSON() : object[name],
  );

export const readSnapshot = realm =>
  mapValues(COLLECTIONS, schema =>
    keyBy(
      realm.objects(schema.name).map(object => toRecord(object, schema)),
      schema.primaryKey,
    ),
  );

/** Rereads `keys`. Unchanged records and collections keep their identity. */
const refreshCollection = (realm, schema, records, keys) => {
  const changes = [...keys]
    .map(key => [
      key,
      toRecord(
        realm.objectForPrimaryKey(schema.name, key) ?? undefined,
        schema,
      ),
    ])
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
    const {name, primaryKey} = COLLECTIONS[collection];
    realm.create(name, values, 'modified');
    changedKeys[collection].add(values[primaryKey]);
  };

  const deleteRecords = (collection, query = 'TRUEPREDICATE', ...args) => {
    const {name, primaryKey} = COLLECTIONS[collection];
    const objects = realm.objects(name).filtered(query, ...args);
    objects.forEach(object => changedKeys[collection].add(object[primaryKey]));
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
