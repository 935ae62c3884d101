import {createRoot} from 'react-dom/client';
import Realm from 'realm-wasm';
import App from '../../App';
import {REALM_CONFIG} from '../../src/realm/schemas';
import {SCENARIOS, seedHome} from '../scenarios';
import {createSimulatedServices} from '../simulator/services';
import {createSimulator} from '../simulator/simulator';
import {emulateFontScale} from './fontScale';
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
  const options = readOptions();
  document.body.classList.add('app');
  document.body.classList.toggle('insets', options.hasInsets);
  await loadFonts();
  if (options.fontScale !== 1) {
    emulateFontScale(options.fontScale);
  }

  const realm = new Realm({...REALM_CONFIG, inMemory: true});
  let root = null;

  const loadHome = ({scenario = 'empty', home, phone = {}, storage}) => {
    root?.unmount();
    realm.write(() => realm.deleteAll());
    const simulator = createSimulator();
    const seededHome = seedHome(simulator, realm, home ?? SCENARIOS[scenario]);
    simulator.updatePhone(phone);
    const openRealm = createRealmOpener(realm, storage);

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
      /**
       * Starts the app with new data and a new simulator. It takes a `scenario`
       * name or a `home` for `seedHome`, a `phone` patch and a `storage` mode.
       */
      loadHome,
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

  loadHome(options);
};
