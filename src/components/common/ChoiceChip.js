import {View} from 'react-native';
import {Chip} from 'react-native-paper';
import {SHADOW_STYLE, TEXT_STYLES} from '../../assets/theme';
import {useTheme} from '../../hooks/useTheme';
import {Icon} from './Icon';

export const ChoiceChip = ({
  label,
  icon,
  background = 'surfaceVariant',
  isSelected = false,
  isDisabled = false,
  onPress,
  onLongPress,
  style,
}) => {
  const {colors, tw} = useTheme();
  const enabledColor = isSelected ? 'onPrimary' : 'onSurface';
  const renderIcon = () => (
    <Icon name={icon} size={18} color={isSelected ? 'onPrimary' : 'primary'} />
  );
  // On iOS, Paper applies `flexBasis` and `maxWidth` to an inner view, so the
  // layout `style` goes to a view around the chip.
  return (
    <View
      style={[tw`rounded-xl`, background === 'surface' && SHADOW_STYLE, style]}>
      <Chip
        accessibilityLabel={label}
        icon={icon && renderIcon}
        selected={isSelected}
        showSelectedCheck={false}
        disabled={isDisabled}
        maxFontSizeMultiplier={1.6}
        rippleColor={isSelected ? colors.track : colors.ripple}
        onPress={onPress}
        onLongPress={onLongPress}
        style={tw`rounded-xl border-0 bg-${isSelected ? 'primary' : background}`}
        textStyle={[
          TEXT_STYLES.label,
          tw`my-3.5 grow text-center`,
          icon ? tw`ml-1.5 mr-3.5` : tw`ml-0 mr-0`,
          {color: colors[isDisabled ? 'outline' : enabledColor]},
        ]}>
        {label}
      </Chip>
    </View>
  );
};
