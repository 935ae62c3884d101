import {REALM_CONFIG} from '../../src/realm/schemas';

const openedRealms = [];
let realmCount = 0;

afterEach(() => openedRealms.splice(0).forEach(realm => realm.close()));

/** Opens an empty Realm on the real engine, for the current test. */
export const openTestRealm = () => {
  realmCount += 1;
  const path = `test-${realmCount}.realm`;
  const realm = new global.WasmRealm({...REALM_CONFIG, path, inMemory: true});
  openedRealms.push(realm);
  return realm;
};

export const readRecords = (realm, schemaName) =>
  realm.objects(schemaName).map(object => object.toJSON());
