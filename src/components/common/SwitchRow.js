import {ListRow} from './ListRow';
import {ToggleSwitch} from './ToggleSwitch';

export const SwitchRow = ({title, subtitle, isOn, onChange}) => (
  <ListRow
    title={title}
    subtitle={subtitle}
    control={<ToggleSwitch label={title} isOn={isOn} onChange={onChange} />}
  />
);
