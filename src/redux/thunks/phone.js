import {noticeRaised} from '../slices/noticeSlice';
import {phoneChanged} from '../slices/phoneSlice';

// Android rejects a permission call while the app has no activity.
const resolveStatus = statusPromise => statusPromise.catch(() => 'denied');

/** Reads what the owner can change in the phone's Settings app. */
export const readPhoneSettings =
  () =>
  async (dispatch, getState, {device, permissions}) => {
    dispatch(
      phoneChanged({
        hasLocalNetworkSetting: permissions.hasLocalNetworkSetting,
        uses24HourClock: device.uses24HourClock(),
      }),
    );
    const bluetoothPermission = await resolveStatus(
      permissions.checkBluetooth(),
    );
    dispatch(phoneChanged({bluetoothPermission}));
  };

export const requestBluetoothPermission =
  () =>
  async (dispatch, getState, {permissions}) => {
    if (getState().phone.bluetoothPermission !== 'granted') {
      const bluetoothPermission = await resolveStatus(
        permissions.requestBluetooth(),
      );
      dispatch(phoneChanged({bluetoothPermission}));
    }
  };

/** Asks for location, then reads the SSID. Resolves with {isPermitted, ssid}. */
export const readPhoneSsid =
  () =>
  async (dispatch, getState, {network, permissions}) => {
    const isPermitted =
      (await resolveStatus(permissions.requestLocation())) === 'granted';
    return {isPermitted, ssid: isPermitted ? await network.readSsid() : ''};
  };

/** Opens the 'app' or the 'bluetooth' page of the phone's Settings app. */
export const openPhoneSettings =
  page =>
  (dispatch, getState, {permissions}) => {
    const opening =
      page === 'bluetooth'
        ? permissions.openBluetoothSettings()
        : permissions.openAppSettings();
    return opening.catch(() =>
      dispatch(
        noticeRaised('Couldn’t open Settings. Open it from your home screen.'),
      ),
    );
  };
