import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {BAR_FONT_SCALE_LIMIT} from '../../assets/theme';
import {useTheme} from '../../hooks/useTheme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

/** Without `onBack` the title is large. `subtitle` is text or an element. */
export const Header = ({title, subtitle, actions, onBack}) => {
  const {tw} = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[tw`bg-header`, {paddingTop: insets.top}]}>
      <View
        style={tw.style(
          'min-h-17 flex-row items-center py-2 pr-2',
          onBack ? 'pl-2' : 'pl-5',
        )}>
        {onBack && (
          <IconButton
            icon="arrow-left"
            label="Back"
            color="onHeader"
            onPress={onBack}
          />
        )}
        <View style={tw.style('flex-1', onBack && 'pl-1')}>
          <AppText
            role="heading"
            maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
            variant={onBack ? 'header' : 'title'}
            color="onHeader"
            numberOfLines={2}>
            {title}
          </AppText>
          {typeof subtitle === 'string' ? (
            <AppText
              variant="strongCaption"
              color="onHeader"
              maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
              numberOfLines={2}>
              {subtitle}
            </AppText>
          ) : (
            subtitle
          )}
        </View>
        {actions}
      </View>
    </View>
  );
};
