import {createHash} from 'node:crypto';
import sortBy from 'lodash/sortBy';
import {REALM_CONFIG} from '../../src/realm/schemas';

// Realm refuses to open a file whose schema differs at the same schemaVersion.
// After a schema change, raise schemaVersion and add its digest here. The digest
// of a released version never changes.
const DIGESTS_BY_VERSION = {
  1: 'f664125e93f30a8b',
};

/** Ignores the order of schemas and of properties, as Realm does. */
const computeDigest = schemas => {
  const definitions = sortBy(schemas, 'name').map(schema => [
    schema.name,
    schema.primaryKey,
    schema.embedded,
    sortBy(Object.entries(schema.properties), ([name]) => name),
  ]);
  return createHash('sha256')
    .update(JSON.stringify(definitions))
    .digest('hex')
    .slice(0, 16);
};

test('the schema changes only with a new schemaVersion', () => {
  const {schema, schemaVersion} = REALM_CONFIG;

  expect(computeDigest(schema)).toBe(DIGESTS_BY_VERSION[schemaVersion]);
});
