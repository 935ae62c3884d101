import {Button} from 'react-native-paper';
import {TEXT_STYLES} from '../../assets/theme';
import {useTheme} from '../../hooks/useTheme';

const PAPER_MODES = {
  primary: 'contained',
  tonal: 'contained-tonal',
  text: 'text',
};

/** `variant` is 'primary', 'tonal' or 'text'. */
export const AppButton = ({
  label,
  accessibleName = label,
  icon,
  variant = 'primary',
  isDestructive = false,
  isDisabled = false,
  isBusy = false,
  onPress,
  style,
}) => {
  const {colors, tw} = useTheme();
  const isText = variant === 'text';
  return (
    <Button
      mode={PAPER_MODES[variant]}
      accessibilityLabel={accessibleName}
      icon={icon}
      loading={isBusy}
      disabled={isDisabled || isBusy}
      textColor={isDestructive ? colors.error : undefined}
      maxFontSizeMultiplier={1.6}
      onPress={() => onPress()}
      style={[tw`rounded-xl`, style]}
      contentStyle={tw`min-h-12`}
      labelStyle={[
        isText ? TEXT_STYLES.label : TEXT_STYLES.cardTitle,
        tw`leading-6`,
      ]}>
      {label}
    </Button>
  );
};
