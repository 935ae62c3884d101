import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {TRANSITION} from '../../assets/theme';
import {useTheme} from '../../hooks/useTheme';

/** A display-only bar. `level` is 0-100. */
export const LevelBar = ({level, color = 'brightnessFill'}) => {
  const {tw} = useTheme();
  const animatedStyle = useAnimatedStyle(() => ({
    width: withTiming(`${level}%`, TRANSITION),
  }));
  return (
    <View style={tw`h-1.5 flex-1 overflow-hidden rounded-full bg-track`}>
      <Animated.View
        style={[tw`h-full rounded-full bg-${color}`, animatedStyle]}
      />
    </View>
  );
};
