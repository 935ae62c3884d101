import {View} from 'react-native';
import {formatConnection} from '../../domain/format';
import {CLOCK_INTERVAL_MS, useNow} from '../../hooks/useNow';
import {useTheme} from '../../hooks/useTheme';
import {AppText} from '../common/AppText';

const DOT_STYLES = {
  wifi: 'bg-statusWifi',
  ble: 'bg-statusBluetooth',
  connecting: 'bg-outline',
  offline: 'border border-onSurfaceVariant',
};

/** The status dot with its text. `details` follow the connection. */
export const ConnectionStatus = ({summary, details = [], style}) => {
  const {tw} = useTheme();
  const hasElapsedTime = summary.offlineLastSeenAt !== null;
  const nowMs = useNow(hasElapsedTime ? CLOCK_INTERVAL_MS : null);
  const text = [formatConnection(summary, nowMs), ...details]
    .filter(Boolean)
    .join(' · ');
  return (
    <View style={[tw`flex-row items-center gap-1.5`, style]}>
      <View
        style={tw`h-2 w-2 rounded-full ${DOT_STYLES[summary.connection ?? 'offline']}`}
      />
      <AppText variant="caption" color="onSurfaceVariant" style={tw`shrink`}>
        {text}
      </AppText>
    </View>
  );
};
