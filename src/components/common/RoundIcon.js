import {View} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {Icon} from './Icon';

export const RoundIcon = ({
  name,
  size = 44,
  color = 'primary',
  background = 'primaryContainer',
  hasHalo = false,
}) => {
  const {colors, tw} = useTheme();
  return (
    <View
      style={[
        tw`items-center justify-center rounded-full bg-${background}`,
        {width: size, height: size},
        hasHalo && {boxShadow: `0 0 14px ${colors.halo}`},
      ]}>
      <Icon name={name} size={size / 2} color={color} />
    </View>
  );
};
