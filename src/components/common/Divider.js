import {View} from 'react-native';
import {useTheme} from '../../hooks/useTheme';

export const Divider = () => {
  const {tw} = useTheme();
  return <View style={tw`mx-4 h-px bg-outlineVariant`} />;
};
