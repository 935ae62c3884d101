import {Pressable, View} from 'react-native';
import {Switch} from 'react-native-paper';
import {useTheme} from '../../hooks/useTheme';

export const ToggleSwitch = ({label, isOn, isDisabled = false, onChange}) => {
  const {tw} = useTheme();
  return (
    <View style={tw`h-12 min-w-16 items-center justify-center`}>
      {/* The platform's switch is smaller than a touch target. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => isDisabled || onChange(!isOn)}
        style={tw`absolute inset-0`}
      />
      <Switch
        aria-label={label}
        value={isOn}
        disabled={isDisabled}
        onValueChange={onChange}
        style={tw`self-center`}
      />
    </View>
  );
};
