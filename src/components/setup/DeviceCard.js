import {useSelector} from 'react-redux';
import {selectLightByDeviceId} from '../../redux/selectors';
import {Card} from '../common/Card';
import {Icon} from '../common/Icon';
import {ListRow} from '../common/ListRow';

const SIGNAL_LEVELS = [
  {minRssi: -60, label: 'Strong', icon: 'signal-cellular-3'},
  {minRssi: -75, label: 'Fair', icon: 'signal-cellular-2'},
  {minRssi: -Infinity, label: 'Weak', icon: 'signal-cellular-1'},
];

/** A scan result. `onSelect` receives {deviceId, deviceName}. */
export const DeviceCard = ({device, onSelect, onTouchChange}) => {
  const {deviceId, rssi} = device;
  const deviceName = device.name ?? 'Unnamed light';
  const savedName = useSelector(
    state => selectLightByDeviceId(state, deviceId)?.name,
  );
  const isAdded = savedName !== undefined;
  const signal = SIGNAL_LEVELS.find(({minRssi}) => rssi >= minRssi);
  return (
    <Card isInactive={isAdded}>
      <ListRow
        icon="lightbulb-outline"
        title={deviceName}
        titleColor={isAdded ? 'onSurfaceVariant' : 'onSurface'}
        subtitle={
          isAdded
            ? `Already added as ${savedName}`
            : `${signal.label} signal · −${-rssi} dBm`
        }
        trailing={<Icon name={signal.icon} />}
        disabled={isAdded}
        onPress={() => onSelect({deviceId, deviceName})}
        onPressIn={() => onTouchChange(true)}
        onPressOut={() => onTouchChange(false)}
      />
    </Card>
  );
};
