import {View} from 'react-native';
import {useTheme} from '../../hooks/useTheme';

const SHADOW_STYLE = {boxShadow: '0 1px 2px rgba(38, 28, 24, 0.1)'};

/** An inactive card is an outline on the background. */
export const Card = ({isInactive = false, style, ...props}) => {
  const {tw} = useTheme();
  return (
    <View
      style={[
        tw`rounded-2xl border`,
        isInactive
          ? tw`border-outlineVariant`
          : [tw`border-surface bg-surface`, SHADOW_STYLE],
        style,
      ]}
      {...props}
    />
  );
};
