import {View} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {AppButton} from './AppButton';
import {Introduction} from './Introduction';
import {RoundIcon} from './RoundIcon';

/** An empty, error or permission state. `action` holds AppButton props. */
export const StateMessage = ({icon, title, message, action}) => {
  const {tw} = useTheme();
  return (
    <View style={tw`grow items-center justify-center gap-2 px-4 py-6`}>
      {icon && (
        <View style={tw`mb-3`}>
          <RoundIcon name={icon} size={96} />
        </View>
      )}
      <Introduction title={title} message={message} isCentered />
      {action && <AppButton {...action} style={tw`mt-3 self-stretch`} />}
    </View>
  );
};
