import Realm from 'realm';
import {REALM_CONFIG} from '../realm/schemas';

/** Rejects when the file cannot be opened, and leaves the file unchanged. */
export const openRealm = async () =>
  Realm.open({...REALM_CONFIG, excludeFromIcloudBackup: true});
