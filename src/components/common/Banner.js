import {View} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {AppButton} from './AppButton';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {ScrollTarget} from './ScrollTarget';
import {useAnnouncement} from '../../hooks/useAnnouncement';

/**
 * Explains the state of a screen. `action` holds AppButton props. An error is
 * announced and scrolled to.
 */
export const Banner = ({icon, title, message, isError = false, action}) => {
  const {tw} = useTheme();
  useAnnouncement(isError && title);
  return (
    <ScrollTarget
      isActive={isError}
      role={isError ? 'alert' : undefined}
      style={tw`rounded-2xl bg-${isError ? 'errorContainer' : 'surfaceVariant'}`}>
      <View style={tw.style('flex-row gap-3 p-4', action && 'pb-0')}>
        <Icon name={icon} size={22} color={isError ? 'error' : undefined} />
        <View style={tw`flex-1 gap-0.5`}>
          <AppText variant="label" color={isError ? 'error' : undefined}>
            {title}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {message}
          </AppText>
        </View>
      </View>
      {action && (
        <View style={tw`flex-row pb-1 pl-9.5 pr-1`}>
          <AppButton variant="text" {...action} style={tw`shrink`} />
        </View>
      )}
    </ScrollTarget>
  );
};
