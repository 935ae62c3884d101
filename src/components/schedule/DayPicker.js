import {useWindowDimensions, View} from 'react-native';
import {hasDay, SHORT_DAY_NAMES, toggleDay} from '../../domain/week';
import {useTheme} from '../../hooks/useTheme';
import {ChoiceChip} from '../common/ChoiceChip';

// Seven touch targets, their gaps and the screen's padding.
const SINGLE_ROW_WIDTH = 386;

export const DayPicker = ({days, onChange}) => {
  const {tw} = useTheme();
  const {width, fontScale} = useWindowDimensions();
  const fitsOneRow = width >= SINGLE_ROW_WIDTH * fontScale;
  return (
    <View
      style={tw.style(
        'flex-row',
        fitsOneRow ? 'gap-[3px]' : 'flex-wrap gap-1.5',
      )}>
      {SHORT_DAY_NAMES.map((label, dayIndex) => (
        <ChoiceChip
          key={label}
          label={label}
          isSelected={hasDay(days, dayIndex)}
          onPress={() => onChange(toggleDay(days, dayIndex))}
          style={fitsOneRow ? tw`flex-1` : tw`w-[23%]`}
        />
      ))}
    </View>
  );
};
