import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {TRANSITION} from '../../assets/theme';

// A light at 1% still looks lit.
const MIN_OPACITY = 0.35;

/** Fills its parent with the children, at an opacity that follows `level`. */
export const Glow = ({level, style, children}) => {
  const opacity =
    level > 0 ? MIN_OPACITY + ((1 - MIN_OPACITY) * level) / 100 : 0;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: withTiming(opacity, TRANSITION),
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, style, animatedStyle]}>
      {children}
    </Animated.View>
  );
};
