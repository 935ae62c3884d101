import {View} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {AppText} from './AppText';

/** With the button `action`, the row extends over the gaps around it. */
export const SectionTitle = ({title, action}) => {
  const {tw} = useTheme();
  return (
    <View
      style={tw.style(
        'flex-row flex-wrap items-center justify-between pl-1',
        action ? '-my-3' : '-mb-1',
      )}>
      <AppText
        role="heading"
        variant="label"
        color="onSurfaceVariant"
        style={action && tw`py-2`}>
        {title}
      </AppText>
      {action}
    </View>
  );
};
