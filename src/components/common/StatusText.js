import {View} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {AppText} from './AppText';
import {Icon} from './Icon';

export const StatusText = ({
  icon,
  color,
  variant = 'strongCaption',
  text,
  style,
  ...props
}) => {
  const {tw} = useTheme();
  return (
    <View style={[tw`flex-row items-center gap-1.5`, style]} {...props}>
      <Icon name={icon} size={15} color={color} />
      <AppText variant={variant} color={color} style={tw`shrink`}>
        {text}
      </AppText>
    </View>
  );
};
