import {createLightTransport} from '../../src/transport/lightTransport';
import {createPhoneServices} from './phoneServices';

/**
 * Returns the `services` prop of `App`. Each call is one launch of the app, so
 * it ends the Bluetooth scan and connections of the previous launch.
 */
export const createSimulatedServices = (
  simulator,
  {openRealm, fetch = simulator.fetch},
) => {
  simulator.terminateApp();
  return {
    openRealm,
    lightTransport: createLightTransport({
      createBleManager: simulator.createBleManager,
      fetch,
    }),
    ...createPhoneServices(simulator.phone),
  };
};
