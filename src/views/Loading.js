import {ActivityIndicator} from 'react-native-paper';
import {Screen} from '../components/common/Screen';
import {useTheme} from '../hooks/useTheme';

/** Home, while the saved lights are being opened. */
export const Loading = () => {
  const {tw} = useTheme();
  return (
    <Screen isRoot title="Lights">
      <ActivityIndicator
        aria-label="Loading your lights"
        size={36}
        style={tw`grow`}
      />
    </Screen>
  );
};
