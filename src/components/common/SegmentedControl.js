import {View} from 'react-native';
import {BAR_FONT_SCALE_LIMIT} from '../../assets/theme';
import {useTheme} from '../../hooks/useTheme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

/** `labels` maps each value to its label. */
export const SegmentedControl = ({
  label,
  labels,
  value,
  isDisabled = false,
  onChange,
}) => {
  const {tw} = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={tw.style(
        'flex-row flex-wrap rounded-2xl bg-surfaceVariant',
        isDisabled && 'opacity-60',
      )}>
      {Object.entries(labels).map(([optionValue, optionLabel]) => {
        const isChecked = optionValue === value;
        return (
          <Touchable
            key={optionValue}
            role="radio"
            aria-checked={isChecked}
            disabled={isDisabled}
            onPress={() => onChange(optionValue)}
            style={tw`min-h-12 min-w-[33%] grow p-1`}>
            <View
              style={tw.style(
                'grow items-center justify-center rounded-xl p-1',
                isChecked && 'bg-surface',
              )}>
              <AppText
                variant="label"
                maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
                color={isChecked ? 'primary' : 'onSurfaceVariant'}>
                {optionLabel}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};
