import {View} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {AppText} from '../common/AppText';
import {BrightnessSlider} from '../control/BrightnessSlider';

/** The brightness of a schedule, 1-100. */
export const BrightnessField = ({value, onChange}) => {
  const {tw} = useTheme();
  return (
    <View style={tw`px-4 pb-1 pt-3.5`}>
      <View aria-hidden style={tw`flex-row justify-between`}>
        <AppText variant="cardTitle">Brightness</AppText>
        <AppText variant="cardTitle">{value}%</AppText>
      </View>
      <BrightnessSlider
        value={value}
        minimumValue={1}
        onValueChange={onChange}
      />
    </View>
  );
};
