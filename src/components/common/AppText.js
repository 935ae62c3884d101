import {Text} from 'react-native';
import {TEXT_STYLES} from '../../assets/theme';
import {useTheme} from '../../hooks/useTheme';

// Large type is already legible, and would not fit at twice its size.
const LARGE_FONT_SIZE = 21;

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
      maxFontSizeMultiplier={textStyle.fontSize >= LARGE_FONT_SIZE ? 1.4 : 2}
      style={[textStyle, {color: colors[color]}, style]}
      {...props}
    />
  );
};
