import {Pressable, View} from 'react-native';
import {Switch} from 'react-native-paper';
import {useTheme} from '../../hooks/useTheme';

export const ToggleSwitch = ({label, isOn, isDisabled = false, onChange}) => {
  const {colors, tw} = useTheme();
  return (
    <View
      style={tw.style(
        'h-12 min-w-16 items-center justify-center',
        isDisabled && 'opacity-50',
      )}>
      {/* The platform's switch is smaller than a touch target. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => isDisabled || onChange(!isOn)}
        style={tw`absolute inset-0`}
      />
      <Switch
        // The native switch ignores `aria-label`.
        accessibilityLabel={label}
        value={isOn}
        disabled={isDisabled}
        onValueChange={onChange}
        thumbColor={colors.thumb}
        trackColor={{true: colors.primary, false: colors.switchTrack}}
        ios_backgroundColor={colors.switchTrack}
        style={tw`self-center`}
      />
    </View>
  );
};
