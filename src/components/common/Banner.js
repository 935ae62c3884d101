import {View} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {AppButton} from './AppButton';
import {AppText} from './AppText';
import {Icon} from './Icon';

/** Explains the state of a screen. `action` holds AppButton props. */
export const Banner = ({icon, title, message, isError = false, action}) => {
  const {tw} = useTheme();
  return (
    <View
      role={isError ? 'alert' : undefined}
      style={tw`flex-row gap-3 rounded-2xl p-4 bg-${isError ? 'errorContainer' : 'surfaceVariant'}`}>
      <Icon name={icon} size={22} color={isError ? 'error' : undefined} />
      <View style={tw`flex-1 gap-0.5`}>
        <AppText variant="label" color={isError ? 'error' : undefined}>
          {title}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {message}
        </AppText>
        {action && (
          <AppButton
            variant="text"
            {...action}
            style={tw`-mb-3 -ml-3 max-w-full self-start`}
          />
        )}
      </View>
    </View>
  );
};
