import {useWindowDimensions, View} from 'react-native';
import {PRESET_LEVELS} from '../../domain/brightness';
import {useTheme} from '../../hooks/useTheme';
import {Card} from '../common/Card';
import {ChoiceChip} from '../common/ChoiceChip';
import {Icon} from '../common/Icon';
import {BrightnessSlider} from './BrightnessSlider';

const MIN_CHIP_WIDTH = 48;

/** The slider and the presets. `drag` is the result of `useBrightnessDrag`. */
export const BrightnessCard = ({
  level,
  selectedPreset,
  isDisabled,
  drag,
  onSelectPreset,
}) => {
  const {tw} = useTheme();
  const {fontScale} = useWindowDimensions();
  return (
    <Card style={tw`gap-2 px-3 pb-3 pt-2`}>
      <View style={tw`flex-row items-center gap-3 px-1`}>
        <Icon name="brightness-5" size={18} />
        <View style={tw`flex-1`}>
          <BrightnessSlider
            value={level}
            isDisabled={isDisabled}
            onSlidingStart={drag.startDrag}
            onValueChange={drag.changeValue}
            onSlidingComplete={drag.endDrag}
          />
        </View>
        <Icon name="brightness-7" size={22} />
      </View>
      <View style={tw`flex-row flex-wrap gap-[5px]`}>
        {PRESET_LEVELS.map(preset => (
          <ChoiceChip
            key={preset}
            label={`${preset}%`}
            isSelected={preset === selectedPreset}
            isDisabled={isDisabled}
            onPress={() => onSelectPreset(preset)}
            style={[tw`grow`, {flexBasis: MIN_CHIP_WIDTH * fontScale}]}
          />
        ))}
      </View>
    </Card>
  );
};
