import {View} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {Icon} from './Icon';

export const RoundIcon = ({
  name,
  size = 44,
  color = 'primary',
  background = 'primaryContainer',
}) => {
  const {tw} = useTheme();
  return (
    <View
      style={tw.style(
        `items-center justify-center rounded-full bg-${background}`,
        {
          width: size,
          height: size,
        },
      )}>
      <Icon name={name} size={size / 2} color={color} />
    </View>
  );
};
