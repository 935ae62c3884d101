import {View} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {AppText} from './AppText';

export const Introduction = ({title, message, isCentered = false}) => {
  const {tw} = useTheme();
  const alignment = isCentered && tw`text-center`;
  return (
    <View style={tw`mb-1 gap-1`}>
      <AppText role="heading" variant="heading" style={alignment}>
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" style={alignment}>
        {message}
      </AppText>
    </View>
  );
};
