const AVAILABILITY_BY_ADAPTER_STATE = {
  PoweredOn: 'ready',
  PoweredOff: 'off',
  Unauthorized: 'denied',
  Unsupported: 'unsupported',
};

/** Any other network type, such as 'vpn' or 'unknown', may reach the lights. */
export const hasLocalNetwork = networkType =>
  networkType !== 'cellular' && networkType !== 'none';

/** iOS reports 'unavailable' when Bluetooth is only switched off. */
export const canUseAdapter = bluetoothPermission =>
  bluetoothPermission === 'granted' || bluetoothPermission === 'unavailable';

/** Returns 'checking', 'ready', 'off', 'denied' or 'unsupported'. */
export const getBluetoothAvailability = ({
  bluetoothPermission,
  bluetoothState,
}) => {
  if (bluetoothPermission === null) {
    return 'checking';
  }
  if (!canUseAdapter(bluetoothPermission)) {
    return 'denied';
  }
  return AVAILABILITY_BY_ADAPTER_STATE[bluetoothState] ?? 'checking';
};
