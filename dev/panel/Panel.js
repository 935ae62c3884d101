import {AccessPointCard} from './AccessPointCard';
import {ClockCard} from './ClockCard';
import {LightCard} from './LightCard';
import {PhoneCard} from './PhoneCard';
import {RequestLog} from './RequestLog';
import {ScenarioLinks} from './ScenarioLinks';
import {useSimulatorRefresh} from './useSimulatorRefresh';

export const Panel = ({simulator, preview}) => {
  const refreshPanel = useSimulatorRefresh(simulator);
  const savedNames = preview.getLightNames();
  const devices = simulator.getDevices();
  const lightNames = Object.fromEntries(
    devices.map(({deviceId, advertisedName}) => [
      deviceId,
      savedNames[deviceId] ?? advertisedName,
    ]),
  );
  const hasSavedLight = Object.keys(savedNames).length > 0;

  return (
    <div className="panel-content" onChange={refreshPanel}>
      <header className="row">
        <h1>Duskline simulator</h1>
        <ScenarioLinks />
      </header>
      <p className="hint">
        The real app, with simulated lights.{' '}
        {hasSavedLight
          ? 'Switch off a light’s Wi-Fi and the app uses Bluetooth; switch off both and the light goes offline.'
          : 'Tap “Add light”, pick one, and enter the router’s password from below.'}
      </p>
      <div className="grid">
        <AccessPointCard simulator={simulator} />
        <ClockCard simulator={simulator} />
        <PhoneCard simulator={simulator} onRestart={preview.restartApp} />
      </div>
      <div className="row">
        <h2>Lights</h2>
        <button onClick={() => simulator.addDevice()}>
          Plug in a new light
        </button>
      </div>
      <div className="grid">
        {devices.map(device => (
          <LightCard
            key={device.deviceId}
            simulator={simulator}
            device={device}
            name={lightNames[device.deviceId]}
          />
        ))}
      </div>
      <RequestLog simulator={simulator} lightNames={lightNames} />
    </div>
  );
};
