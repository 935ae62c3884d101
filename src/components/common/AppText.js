import clamp from 'lodash/clamp';
import {Text} from 'react-native';
import {TEXT_STYLES} from '../../assets/theme';
import {useTheme} from '../../hooks/useTheme';

// Large type is already legible, and would not fit at twice its size.
const MAX_SCALED_FONT_SIZE = 38;

/** `variant` is a key of TEXT_STYLES and `color` a key of the palette. */
export const AppText = ({
  variant = 'body',
  color = 'onSurface',
  style,
  ...props
}) => {
  const {colors} = useTheme();
  const textStyle = TEXT_STYLES[variant];
  return (
    <Text
      maxFontSizeMultiplier={clamp(
        MAX_SCALED_FONT_SIZE / textStyle.fontSize,
        1.4,
        2,
      )}
      style={[textStyle, {color: colors[color]}, style]}
      {...props}
    />
  );
};
