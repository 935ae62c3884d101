import dayjs from 'dayjs';
import {useState} from 'react';
import {SwitchField} from './SwitchField';

const MAX_ROW_COUNT = 40;
const TRANSPORT_LABELS = {wifi: 'Wi-Fi', ble: 'Bluetooth'};

export const RequestLog = ({simulator, lightNames}) => {
  const [showsPolls, setShowsPolls] = useState(false);
  const requests = simulator
    .getRequests()
    .filter(request => showsPolls || request.method !== 'GET')
    .slice(-MAX_ROW_COUNT)
    .reverse();

  return (
    <section className="card log" aria-label="Requests">
      <div className="row">
        <h3>What the lights received</h3>
        <div className="buttons">
          <SwitchField
            label="Show status checks"
            value={showsPolls}
            onChange={setShowsPolls}
          />
          <button onClick={simulator.clearRequests}>Clear</button>
        </div>
      </div>
      <div className="log-rows" tabIndex={0}>
        {requests.length === 0 && (
          <p className="hint">Nothing yet. Use the app to send a command.</p>
        )}
        <table>
          <tbody>
            {requests.map((request, index) => (
              <tr key={index}>
                <td>{dayjs(request.timestampMs).format('HH:mm:ss')}</td>
                <td>{lightNames[request.deviceId]}</td>
                <td className={request.transport}>
                  {TRANSPORT_LABELS[request.transport]}
                </td>
                <td className="log-request">
                  {request.method} {request.path}{' '}
                  {request.body && JSON.stringify(request.body)}
                </td>
                <td>{request.status}</td>
              </tr>
            ))}
          </tbody>
        </table>
      </div>
    </section>
  );
};
