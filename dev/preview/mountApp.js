import {createRoot} from 'react-dom/client';
import Realm from 'realm-wasm';
import App from '../../App';
import {REALM_CONFIG} from '../../src/realm/schemas';
import {SCENARIOS, seedHome} from '../scenarios';
import {createSimulatedServices} from '../simulator/services';
import {createSimulator} from '../simulator/simulator';
import {PREVIEW_READY_EVENT, readOptions} from './options';

const createRealmOpener = (realm, storage) => {
  let attemptCount = 0;
  return async () => {
    attemptCount += 1;
    if (storage === 'failing' && attemptCount === 1) {
      throw new Error('Opening the Realm failed because of ?storage=failing');
    }
    return storage === 'slow' ? new Promise(() => {}) : realm;
  };
};

// Text that is measured before its font loads keeps the wrong size.
const loadFonts = () =>
  Promise.all([...document.fonts].map(fontFace => fontFace.load()));

export const mountApp = async rootElement => {
  const {scenario, storage, hasInsets} = readOptions();
  document.body.classList.add('app');
  document.body.classList.toggle('insets', hasInsets);
  await loadFonts();

  const realm = new Realm({...REALM_CONFIG, inMemory: true});
  const simulator = createSimulator();
  const seededHome = seedHome(simulator, realm, SCENARIOS[scenario]);
  const openRealm = createRealmOpener(realm, storage);
  let root = null;

  const launchApp = () => {
    root?.unmount();
    root = createRoot(rootElement);
    root.render(
      <App services={createSimulatedServices(simulator, {openRealm})} />,
    );
  };

  const preview = {
    realm,
    seededHome,
    /** Starts the app again over the same Realm and lights. */
    restartApp: launchApp,
    /** The names that the app has saved, by deviceId. */
    getLightNames: () =>
      Object.fromEntries(
        realm.objects('Light').map(light => [light.deviceId, light.name]),
      ),
  };

  launchApp();
  Object.assign(window, {simulator, preview});
  Object.assign(window.parent, {simulator, preview});
  window.parent.dispatchEvent(new Event(PREVIEW_READY_EVENT));
};
