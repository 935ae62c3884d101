import {useRef} from 'react';
import {View} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {FieldError} from '../common/FieldError';
import {SegmentedControl} from '../common/SegmentedControl';
import {TextField} from '../common/TextField';

const PERIOD_LABELS = {AM: 'AM', PM: 'PM'};
const NUMBER_INPUT_PROPS = {
  keyboardType: 'number-pad',
  maxLength: 2,
  selectTextOnFocus: true,
};

/** `time` is a typed time: see domain/typedTime.js. */
export const TypedTimeFields = ({time, error, onChange, onSubmit}) => {
  const {tw} = useTheme();
  const minuteInput = useRef(null);
  return (
    <>
      <View style={tw`flex-row gap-3`}>
        <View style={tw`flex-1`}>
          <TextField
            {...NUMBER_INPUT_PROPS}
            label="Hour"
            value={time.hourText}
            returnKeyType="next"
            submitBehavior="submit"
            onChangeText={hourText => onChange({...time, hourText})}
            onSubmitEditing={() => minuteInput.current.focus()}
          />
        </View>
        <View style={tw`flex-1`}>
          <TextField
            {...NUMBER_INPUT_PROPS}
            ref={minuteInput}
            label="Minute"
            value={time.minuteText}
            returnKeyType="done"
            onChangeText={minuteText => onChange({...time, minuteText})}
            onSubmitEditing={onSubmit}
          />
        </View>
      </View>
      {time.period && (
        <SegmentedControl
          label="AM or PM"
          labels={PERIOD_LABELS}
          value={time.period}
          onChange={period => onChange({...time, period})}
        />
      )}
      <FieldError message={error} />
    </>
  );
};
