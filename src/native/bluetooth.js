import {BleManager} from 'react-native-ble-plx';

/**
 * Call this only after the permission step: on iOS the constructor creates the
 * central manager, which shows the system's Bluetooth prompt.
 */
export const createBleManager = () => new BleManager();
