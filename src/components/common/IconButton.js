import {useTheme} from '../../hooks/useTheme';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

export const IconButton = ({
  icon,
  label,
  color,
  background,
  isDisabled,
  onPress,
}) => {
  const {tw} = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={tw.style(
        'h-12 w-12 items-center justify-center rounded-full',
        background && `bg-${background}`,
        isDisabled && 'opacity-40',
      )}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
};
