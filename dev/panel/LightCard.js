import {createFieldBinder} from './fieldProps';
import {LightFaults} from './LightFaults';
import {SwitchField} from './SwitchField';

const MAX_AMBIENT = 600;

const describeNetwork = ({ssid, isOnWifi, ipAddress}) => {
  if (ssid === null) {
    return 'Not set up';
  }
  return isOnWifi ? ipAddress : 'Off Wi-Fi';
};

const describeMode = ({mode, schedules}) =>
  schedules.length > 0 ? `${mode} · ${schedules.length} of 7` : mode;

export const LightCard = ({simulator, device, name}) => {
  const {deviceId, on, brightness, ambient} = device;
  const updateDevice = patch => simulator.updateDevice(deviceId, patch);
  const bindField = createFieldBinder(device, updateDevice);
  const outputStyle = {'--output': on ? 0.3 + (0.7 * brightness) / 100 : 0};

  return (
    <section className="card light" aria-label={name} style={outputStyle}>
      <header>
        <span className="bulb" />
        <div className="light-name">
          <h3>{name}</h3>
          <p className="hint">{describeNetwork(device)}</p>
        </div>
        <div className="light-output">
          <strong>{on ? `${brightness}%` : 'Off'}</strong>
          <p className="hint">{describeMode(device)}</p>
        </div>
      </header>
      <div className="row">
        <SwitchField label="Wi-Fi" {...bindField('isWifiReachable')} />
        <SwitchField label="Bluetooth" {...bindField('isBleReachable')} />
      </div>
      <details>
        <summary>Daylight and faults</summary>
        <label className="field">
          Daylight: {ambient ?? 'none'}
          <input
            type="range"
            max={MAX_AMBIENT}
            value={ambient ?? 0}
            onChange={event =>
              updateDevice({ambient: event.target.valueAsNumber})
            }
          />
        </label>
        <LightFaults bindField={bindField} />
        <div className="buttons">
          <button onClick={() => updateDevice({on: !on})}>
            {on ? 'Switch off' : 'Switch on'}
          </button>
          <button onClick={() => simulator.resetDevice(deviceId)}>
            Reset settings
          </button>
        </div>
      </details>
    </section>
  );
};
