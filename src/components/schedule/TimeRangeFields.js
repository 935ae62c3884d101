import {View} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {FieldError} from '../common/FieldError';
import {TimeField} from './TimeField';

/** `onChange` receives {startMinute, endMinute}. `group` prefixes the names. */
export const TimeRangeFields = ({
  group,
  startMinute,
  endMinute,
  error,
  onChange,
}) => {
  const {tw} = useTheme();
  return (
    <>
      <View style={tw`flex-row gap-3`}>
        <TimeField
          label="Start"
          name={group ? `${group} start` : 'Start'}
          minute={startMinute}
          onChange={minute => onChange({startMinute: minute, endMinute})}
        />
        <TimeField
          label="End"
          name={group ? `${group} end` : 'End'}
          minute={endMinute}
          onChange={minute => onChange({startMinute, endMinute: minute})}
        />
      </View>
      <FieldError message={error} />
    </>
  );
};
