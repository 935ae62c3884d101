import {useId} from 'react';
import {useWindowDimensions, View} from 'react-native';
import Svg, {
  Circle,
  Defs,
  Ellipse,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import {useTheme} from '../../hooks/useTheme';
import {Glow} from './Glow';

// The cord starts at the top of the tallest viewBox.
const CORD_TOP = -70;
const SIZES = {
  regular: {viewBox: '0 0 340 240', maxHeight: 240, windowShare: 0.26},
  large: {viewBox: `0 ${CORD_TOP} 340 310`, maxHeight: 360, windowShare: 0.42},
};

/** The pendant lamp. It hangs from the header, as a screen's first child. */
export const Lamp = ({level, isOffline = false, isLarge = false}) => {
  const {colors, tw} = useTheme();
  const gradientId = useId();
  const {height: windowHeight} = useWindowDimensions();
  const {viewBox, maxHeight, windowShare} = isLarge
    ? SIZES.large
    : SIZES.regular;
  const height = Math.min(maxHeight, windowHeight * windowShare);
  const canvasProps = {
    width: '100%',
    height: '100%',
    viewBox,
    preserveAspectRatio: 'xMidYMin meet',
  };
  return (
    <View aria-hidden style={[tw`-m-4`, {height}]}>
      <Glow level={level}>
        <Svg {...canvasProps}>
          <Defs>
            <RadialGradient id={gradientId}>
              <Stop offset={0} stopColor={colors.glow} stopOpacity={1} />
              <Stop offset={0.45} stopColor={colors.glow} stopOpacity={0.45} />
              <Stop offset={1} stopColor={colors.glow} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Ellipse
            cx={170}
            cy={142}
            rx={168}
            ry={98}
            fill={`url(#${gradientId})`}
          />
        </Svg>
      </Glow>
      <View style={tw`absolute inset-0`}>
        <Svg {...canvasProps}>
          <Rect
            x={168.5}
            y={CORD_TOP}
            width={3}
            height={66 - CORD_TOP}
            fill={colors.onSurfaceVariant}
          />
          <Rect
            x={160}
            y={63}
            width={20}
            height={16}
            rx={4}
            fill={colors.onSurfaceVariant}
          />
          <Circle
            cx={170}
            cy={132}
            r={19}
            fill={level > 0 ? colors.bulb : colors.outlineVariant}
          />
          <Path
            d="M108 131a62 56 0 0 1 124 0z"
            fill={isOffline ? colors.outline : colors.primary}
          />
        </Svg>
      </View>
    </View>
  );
};
