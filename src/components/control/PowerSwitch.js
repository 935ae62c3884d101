import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {TRANSITION} from '../../assets/theme';
import {useTheme} from '../../hooks/useTheme';
import {Touchable} from '../common/Touchable';

// The track's width, less its padding and the thumb.
const THUMB_TRAVEL = 32;

export const PowerSwitch = ({label, isOn, isDisabled, onChange}) => {
  const {tw} = useTheme();
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{translateX: withTiming(isOn ? THUMB_TRAVEL : 0, TRANSITION)}],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={tw.style(
        'h-13 w-21 rounded-full p-1.5',
        isOn ? 'bg-primary' : 'bg-switchTrack',
        isDisabled && 'opacity-50',
      )}>
      <Animated.View
        style={[tw`h-10 w-10 rounded-full bg-thumb`, animatedStyle]}
      />
    </Touchable>
  );
};
