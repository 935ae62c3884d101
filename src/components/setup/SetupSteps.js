import {View} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {AppText} from '../common/AppText';

const STEP_LABELS = ['Find', 'Wi-Fi', 'Name'];

export const SetupSteps = ({stepIndex}) => {
  const {tw} = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={`Step ${stepIndex + 1} of ${STEP_LABELS.length}`}
      style={tw`mb-2 flex-row gap-1.5`}>
      {STEP_LABELS.map((label, index) => (
        <View key={label} style={tw`flex-1 gap-1`}>
          <View
            style={tw`h-1 rounded-full bg-${index <= stepIndex ? 'primary' : 'outlineVariant'}`}
          />
          <AppText
            variant="strongCaption"
            color={index <= stepIndex ? 'primary' : 'onSurfaceVariant'}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
};
