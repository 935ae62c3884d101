import packageJson from '../../package.json';

/** The simulated counterparts of the modules in src/native. */
export const createPhoneServices = phone => {
  const requestPermission = async (eventType, fieldName) => {
    phone.recordEvent(eventType);
    return phone.requestPermission(fieldName);
  };

  return {
    permissions: {
      checkBluetooth: async () => phone.getState().bluetoothPermission,
      requestBluetooth: () =>
        requestPermission('requestBluetooth', 'bluetoothPermission'),
      requestLocation: () =>
        requestPermission('requestLocation', 'locationPermission'),
      openAppSettings: async () => phone.recordEvent('openAppSettings'),
      openBluetoothSettings: async () =>
        phone.recordEvent('openBluetoothSettings'),
      get hasLocalNetworkSetting() {
        return phone.getState().hasLocalNetworkSetting;
      },
    },
    network: {
      subscribeToNetworkType: listener => {
        listener(phone.getState().networkType);
        return phone.subscribeToFields(['networkType', 'ssid'], state =>
          listener(state.networkType),
        );
      },
      readSsid: async () => {
        phone.recordEvent('readSsid');
        const {locationPermission, networkType, ssid} = phone.getState();
        return locationPermission === 'granted' && networkType === 'wifi'
          ? (ssid ?? '')
          : '';
      },
    },
    appState: {
      subscribeToActivity: listener =>
        phone.subscribeToFields(['isActive'], state =>
          listener(state.isActive),
        ),
    },
    haptics: {triggerTap: () => phone.recordEvent('triggerTap')},
    device: {
      getAppVersion: () => packageJson.version,
      uses24HourClock: () => phone.getState().uses24HourClock,
    },
  };
};
