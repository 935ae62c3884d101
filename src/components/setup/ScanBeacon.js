import {useEffect} from 'react';
import {useWindowDimensions, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {useTheme} from '../../hooks/useTheme';
import {RoundIcon} from '../common/RoundIcon';

const PULSE = {duration: 1100};
const MAX_SIZE = 200;
const WINDOW_HEIGHT_SHARE = 0.24;

export const ScanBeacon = ({isScanning}) => {
  const {tw} = useTheme();
  const {height: windowHeight} = useWindowDimensions();
  const size = Math.round(
    Math.min(MAX_SIZE, windowHeight * WINDOW_HEIGHT_SHARE),
  );
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.get()}],
  }));

  useEffect(() => {
    scale.set(
      isScanning
        ? withRepeat(withTiming(1.08, PULSE), -1, true)
        : withTiming(1),
    );
  }, [isScanning, scale]);

  return (
    <View
      style={[
        tw`my-1 items-center justify-center self-center`,
        {width: size, height: size},
      ]}>
      <Animated.View style={[tw`absolute inset-0`, animatedStyle]}>
        <View style={tw`absolute inset-0 rounded-full bg-primary opacity-10`} />
        <View
          style={tw`absolute inset-[13%] rounded-full bg-primary opacity-10`}
        />
      </Animated.View>
      <RoundIcon
        name="bluetooth"
        size={size * 0.48}
        color="onPrimary"
        background="primary"
      />
    </View>
  );
};
