import {createFieldBinder} from './fieldProps';
import {TextField} from './TextField';

export const AccessPointCard = ({simulator}) => {
  const bindField = createFieldBinder(
    simulator.getAccessPoint(),
    simulator.updateAccessPoint,
  );
  return (
    <section className="card" aria-label="Router">
      <h3>Router</h3>
      <TextField label="Network" {...bindField('ssid')} />
      <TextField label="Password" {...bindField('password')} />
      <p className="hint">A change drops lights off Wi-Fi.</p>
    </section>
  );
};
