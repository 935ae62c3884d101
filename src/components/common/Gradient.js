import {useId} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

/** Fills its parent with `colors`, left to right or top to bottom. */
export const Gradient = ({colors, isVertical = false}) => {
  const id = useId();
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 1 1"
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={id} x2={isVertical ? 0 : 1} y2={isVertical ? 1 : 0}>
          {colors.map((color, index) => (
            <Stop
              key={color}
              offset={index / (colors.length - 1)}
              stopColor={color}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width={1} height={1} fill={`url(#${id})`} />
    </Svg>
  );
};
