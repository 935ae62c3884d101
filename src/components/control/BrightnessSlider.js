import Slider from '@react-native-community/slider';
import {View} from 'react-native';
import {useTheme} from '../../hooks/useTheme';

const MAX_VALUE = 100;
const THUMB_SIZE = 28;
const THUMB_SHADOW_STYLE = {boxShadow: '0 1px 4px rgba(38, 28, 24, 0.45)'};

/**
 * The platform's slider, transparent, over a drawn track and thumb. It keeps the
 * platform's gestures and screen reader support.
 */
export const BrightnessSlider = ({
  value,
  minimumValue = 0,
  isDisabled = false,
  onDragStart,
  onChange,
  onDragEnd = onChange,
}) => {
  const {tw} = useTheme();
  const remainder = `${((MAX_VALUE - value) / (MAX_VALUE - minimumValue)) * 100}%`;
  return (
    <View style={tw.style('h-12 justify-center', isDisabled && 'opacity-40')}>
      <View style={tw`absolute inset-x-0 h-3 rounded-full bg-track`} />
      <View style={tw`absolute inset-x-3.5 justify-center`}>
        <View
          style={[
            tw`-ml-3.5 h-3 rounded-l-full bg-brightnessFill`,
            {marginRight: remainder},
          ]}
        />
        <View
          style={[
            tw`absolute -mr-3.5 h-7 w-7 rounded-full bg-thumb`,
            THUMB_SHADOW_STYLE,
            {right: remainder},
          ]}
        />
      </View>
      <Slider
        aria-label="Brightness"
        aria-valuemin={minimumValue}
        aria-valuemax={MAX_VALUE}
        aria-valuenow={value}
        aria-valuetext={`${value}%`}
        value={value}
        minimumValue={minimumValue}
        maximumValue={MAX_VALUE}
        step={1}
        tapToSeek
        disabled={isDisabled}
        onSlidingStart={onDragStart}
        onValueChange={onChange}
        onSlidingComplete={onDragEnd}
        thumbSize={THUMB_SIZE}
        thumbTintColor="transparent"
        minimumTrackTintColor="transparent"
        maximumTrackTintColor="transparent"
        style={tw`h-12`}
      />
    </View>
  );
};
