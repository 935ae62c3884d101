import {View} from 'react-native';
import {SHADOW_STYLE} from '../../assets/theme';
import {useTheme} from '../../hooks/useTheme';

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
