import {useState} from 'react';
import {View} from 'react-native';
import {TextInput} from 'react-native-paper';
import {useTheme} from '../../hooks/useTheme';
import {FieldError} from './FieldError';
import {Hint} from './Hint';
import {ScrollTarget} from './ScrollTarget';

/** `control` is a button inside the field. Other props go to the input. */
export const TextField = ({label, error, hint, control, ...inputProps}) => {
  const {tw} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? 'primary' : 'outlineVariant';
  return (
    <ScrollTarget isActive={isFocused} style={tw`gap-1.5`}>
      <View
        style={tw.style(
          'flex-row items-center overflow-hidden rounded-xl border bg-surface',
          `border-${error ? 'error' : validBorderColor}`,
        )}>
        <TextInput
          label={label}
          aria-label={label}
          error={Boolean(error)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          underlineStyle={tw`hidden`}
          style={tw`min-w-0 flex-1 bg-surface`}
          {...inputProps}
        />
        {control}
      </View>
      <FieldError message={error} />
      {hint && !error ? <Hint>{hint}</Hint> : null}
    </ScrollTarget>
  );
};
