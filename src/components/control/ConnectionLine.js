import {useSelector} from 'react-redux';
import {formatElapsedTime} from '../../domain/format';
import {useNow} from '../../hooks/useNow';
import {useTheme} from '../../hooks/useTheme';
import {ConnectionStatus} from './ConnectionStatus';

/** The transport, address and last-seen time of a light. */
export const ConnectionLine = ({light, summary}) => {
  const {tw} = useTheme();
  const nowMs = useNow();
  const lastSeenText = useSelector(state => {
    const {lastSeenAt} = state.status[light.id];
    return (
      lastSeenAt !== null && `Seen ${formatElapsedTime(lastSeenAt, nowMs)}`
    );
  });
  return (
    <ConnectionStatus
      summary={{...summary, offlineLastSeenAt: null}}
      details={[light.ipAddress, lastSeenText]}
      style={tw`justify-center`}
    />
  );
};
