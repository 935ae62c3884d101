import Slider from '@react-native-community/slider';
import clamp from 'lodash/clamp';
import {View} from 'react-native';
import {useTheme} from '../../hooks/useTheme';

const MAX_VALUE = 100;
const THUMB_SIZE = 28;
const THUMB_SHADOW_STYLE = {boxShadow: '0 1px 4px rgba(38, 28, 24, 0.45)'};
const ACTION_STEPS = {increment: 5, decrement: -5};
const ACCESSIBILITY_ACTIONS = Object.keys(ACTION_STEPS).map(name => ({name}));

// The library fixes the native view's height below that of a touch target, so it
// is stretched, then clipped. The opacity hides the outline that the library
// draws around the thumb; iOS delivers no touch at 0.01 or less.
const NATIVE_SLIDER_STYLE = {opacity: 0.02, transform: [{scaleY: 3}]};

/**
 * The platform's slider, invisible, over a drawn track and thumb. It handles
 * touches only: on iOS its view has no adjustable trait and drops accessibility
 * actions, so screen readers operate the container.
 */
export const BrightnessSlider = ({
  value,
  minimumValue = 0,
  isDisabled = false,
  onSlidingStart,
  onValueChange,
  onSlidingComplete = onValueChange,
}) => {
  const {tw} = useTheme();
  const remainder = `${((MAX_VALUE - value) / (MAX_VALUE - minimumValue)) * 100}%`;

  const adjustValue = ({nativeEvent: {actionName}}) => {
    const step = ACTION_STEPS[actionName];
    if (step && !isDisabled) {
      onValueChange(clamp(value + step, minimumValue, MAX_VALUE));
    }
  };

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label="Brightness"
      aria-disabled={isDisabled}
      aria-valuemin={minimumValue}
      aria-valuemax={MAX_VALUE}
      aria-valuenow={value}
      aria-valuetext={`${value}%`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={adjustValue}
      style={tw.style('h-12 justify-center', isDisabled && 'opacity-40')}>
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
      <View aria-hidden style={tw`overflow-hidden`}>
        <Slider
          value={value}
          minimumValue={minimumValue}
          maximumValue={MAX_VALUE}
          step={1}
          tapToSeek
          disabled={isDisabled}
          onSlidingStart={onSlidingStart}
          onValueChange={onValueChange}
          onSlidingComplete={onSlidingComplete}
          thumbSize={THUMB_SIZE}
          thumbTintColor="transparent"
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          style={[tw`h-12`, NATIVE_SLIDER_STYLE]}
        />
      </View>
    </View>
  );
};
