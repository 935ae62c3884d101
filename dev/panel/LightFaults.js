import {SelectField} from './SelectField';
import {SwitchField} from './SwitchField';

const LATENCIES = [
  [20, '20 ms'],
  [300, '300 ms'],
  [900, '900 ms'],
  [3000, '3 s'],
];
const HTTP_STATUSES = [
  [null, 'Normal'],
  [500, 'Error 500'],
  [503, 'Busy 503'],
];
const RESPONSE_BODIES = [
  [null, 'Normal'],
  ['<html><body>Printer status</body></html>', 'A web page'],
  ['{"on":true,"bright', 'Cut short'],
];
const JOIN_RESPONSES = [
  [null, 'Normal'],
  ['{"state":"error","reason":"timeout"}', 'Times out'],
  ['silent', 'No answer'],
];

export const LightFaults = ({bindField}) => (
  <>
    <SelectField
      label="Wi-Fi delay"
      options={LATENCIES}
      {...bindField('latencyMs')}
    />
    <SelectField
      label="HTTP status"
      options={HTTP_STATUSES}
      {...bindField('httpStatus')}
    />
    <SelectField
      label="HTTP reply"
      options={RESPONSE_BODIES}
      {...bindField('responseBody')}
    />
    <SelectField
      label="Joining Wi-Fi"
      options={JOIN_RESPONSES}
      {...bindField('joinResponse')}
    />
    <SwitchField label="Lose replies" {...bindField('isReplyLost')} />
    <SwitchField
      label="Refuse Bluetooth writes"
      {...bindField('isBleWriteRefused')}
    />
  </>
);
