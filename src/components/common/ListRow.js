import {useWindowDimensions, View} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {AppText} from './AppText';
import {RoundIcon} from './RoundIcon';
import {Touchable} from './Touchable';

// Scales with the text. In a narrower row, `control` wraps to the next line.
const MIN_CONTENT_WIDTH = 120;

/**
 * `leading` and `trailing` are part of the row's touch target. `control` is a
 * switch or button beside it. Other props go to the touchable.
 */
export const ListRow = ({
  icon,
  leading = icon && <RoundIcon name={icon} />,
  title,
  titleVariant = 'cardTitle',
  titleColor,
  subtitle,
  subtitleColor = 'onSurfaceVariant',
  children,
  trailing,
  control,
  ...touchProps
}) => {
  const {tw} = useTheme();
  const {fontScale} = useWindowDimensions();
  const Container = touchProps.onPress ? Touchable : View;
  return (
    <View style={tw`flex-row flex-wrap items-center justify-end`}>
      <Container
        style={[
          tw.style(
            'min-h-14 flex-1 flex-row items-center gap-3 py-3 pl-4',
            control ? 'pr-1' : 'pr-4',
          ),
          control && {minWidth: MIN_CONTENT_WIDTH * fontScale},
        ]}
        {...touchProps}>
        {leading}
        <View style={tw`flex-1`}>
          <AppText variant={titleVariant} color={titleColor}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color={subtitleColor}>
              {subtitle}
            </AppText>
          ) : null}
          {children}
        </View>
        {trailing}
      </Container>
      {control ? <View style={tw`pr-2`}>{control}</View> : null}
    </View>
  );
};
