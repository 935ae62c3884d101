import {AccessibilityInfo, View} from 'react-native';
import {
  MAX_DURATION_HOURS,
  MIN_DURATION_HOURS,
} from '../../domain/autoSettings';
import {formatCount} from '../../domain/format';
import {useTheme} from '../../hooks/useTheme';
import {AppText} from '../common/AppText';
import {IconButton} from '../common/IconButton';

export const DurationStepper = ({hours, onChange}) => {
  const {tw} = useTheme();
  const buttonColors = {color: 'primary', background: 'primaryContainer'};
  const changeHours = value => {
    onChange(value);
    AccessibilityInfo.announceForAccessibility(formatCount(value, 'hour'));
  };
  return (
    <View style={tw`flex-row items-center justify-between p-4`}>
      <IconButton
        {...buttonColors}
        icon="minus"
        label="One hour less"
        isDisabled={hours <= MIN_DURATION_HOURS}
        onPress={() => changeHours(hours - 1)}
      />
      <AppText variant="heading">{formatCount(hours, 'hour')}</AppText>
      <IconButton
        {...buttonColors}
        icon="plus"
        label="One hour more"
        isDisabled={hours >= MAX_DURATION_HOURS}
        onPress={() => changeHours(hours + 1)}
      />
    </View>
  );
};
