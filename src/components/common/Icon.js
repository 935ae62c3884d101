import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons';
import {useTheme} from '../../hooks/useTheme';

/** A decorative icon. `color` is a key of the palette, or a color value. */
export const Icon = ({name, size = 24, color = 'onSurfaceVariant'}) => {
  const {colors} = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color] ?? color}
    />
  );
};
