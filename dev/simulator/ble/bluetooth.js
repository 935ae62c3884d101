import {createBleClient} from './bleClient';

const IDLE_STATS = {
  isScanning: false,
  scanListenerCount: 0,
  connectionCount: 0,
  monitorCount: 0,
};

/** The phone's Bluetooth stack: the current client, and totals over all. */
export const createBluetooth = ({lights, phone}) => {
  const totals = {scanStartCount: 0, maxConnectionCount: 0, managerCount: 0};
  let client = null;

  return {
    /** Like `new BleManager()`, returns one instance per app process. */
    createBleManager: () => {
      totals.managerCount += 1;
      client ??= createBleClient({
        lights,
        phone,
        onScanStart: () => {
          totals.scanStartCount += 1;
        },
        onConnect: connectionCount => {
          totals.maxConnectionCount = Math.max(
            totals.maxConnectionCount,
            connectionCount,
          );
        },
      });
      return client.manager;
    },
    destroyClient: () => {
      client?.destroyClient();
      client = null;
    },
    applyReachability: light => client?.applyReachability(light),
    getStats: () => ({...(client?.getStats() ?? IDLE_STATS), ...totals}),
  };
};
