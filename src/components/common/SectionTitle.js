import {View} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {AppText} from './AppText';

export const SectionTitle = ({title, action}) => {
  const {tw} = useTheme();
  return (
    <View
      style={tw`-mb-1 flex-row flex-wrap items-center justify-between pl-1`}>
      <AppText role="heading" variant="label" color="onSurfaceVariant">
        {title}
      </AppText>
      {action && <View style={tw`-my-3 -mr-2`}>{action}</View>}
    </View>
  );
};
