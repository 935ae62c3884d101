import {createFieldBinder} from './fieldProps';
import {SelectField} from './SelectField';
import {SwitchField} from './SwitchField';

const BLUETOOTH_STATES = [
  ['PoweredOn', 'On'],
  ['PoweredOff', 'Off'],
  ['Unsupported', 'Unsupported'],
];
const NETWORK_TYPES = [
  ['wifi', 'Wi-Fi'],
  ['cellular', 'Mobile data'],
  ['none', 'None'],
];
const PERMISSION_STATUSES = [
  ['denied', 'Not asked'],
  ['granted', 'Allowed'],
  ['blocked', 'Denied'],
];
const SETTINGS_EVENT_TYPES = ['openAppSettings', 'openBluetoothSettings'];
const SETTINGS_NOTICE_MS = 15000;

const checkHasOpenedSettings = events =>
  events.some(
    ({type, timestampMs}) =>
      SETTINGS_EVENT_TYPES.includes(type) &&
      Date.now() - timestampMs < SETTINGS_NOTICE_MS,
  );

export const PhoneCard = ({simulator, onRestart}) => {
  const bindField = createFieldBinder(
    simulator.getPhone(),
    simulator.updatePhone,
  );
  return (
    <section className="card" aria-label="Phone">
      <h3>Phone</h3>
      {checkHasOpenedSettings(simulator.getPhoneEvents()) && (
        <p className="notice" role="status">
          The app opened the phone’s Settings. This card stands in for them.
        </p>
      )}
      <SelectField
        label="Bluetooth"
        options={BLUETOOTH_STATES}
        {...bindField('bluetoothState')}
      />
      <SelectField
        label="Connection"
        options={NETWORK_TYPES}
        {...bindField('networkType')}
      />
      <details>
        <summary>Permissions and more</summary>
        <SelectField
          label="Bluetooth use"
          options={PERMISSION_STATUSES}
          {...bindField('bluetoothPermission')}
        />
        <SelectField
          label="Location"
          options={PERMISSION_STATUSES}
          {...bindField('locationPermission')}
        />
        <SwitchField
          label="Local network allowed"
          {...bindField('isLocalNetworkAllowed')}
        />
        <SwitchField label="App in foreground" {...bindField('isActive')} />
        <SwitchField label="24-hour clock" {...bindField('uses24HourClock')} />
        <button onClick={onRestart}>Restart the app</button>
      </details>
    </section>
  );
};
