import {useState} from 'react';
import {useSelector} from 'react-redux';
import {formatTime} from '../../domain/format';
import {useTheme} from '../../hooks/useTheme';
import {selectUses24HourClock} from '../../redux/selectors';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {Touchable} from '../common/Touchable';
import {TimePickerDialog} from './TimePickerDialog';

/** `minute` counts from midnight. `name` is the field's full name. */
export const TimeField = ({label, name, minute, onChange}) => {
  const {tw} = useTheme();
  const uses24HourClock = useSelector(selectUses24HourClock);
  const [isPicking, setIsPicking] = useState(false);
  const time = formatTime(minute, uses24HourClock);

  const confirmTime = pickedMinute => {
    setIsPicking(false);
    onChange(pickedMinute);
  };

  return (
    <Card style={tw`flex-1`}>
      <Touchable
        aria-label={`${name}, ${time}`}
        onPress={() => setIsPicking(true)}
        style={tw`px-4 py-3`}>
        <AppText variant="caption" color="onSurfaceVariant">
          {label}
        </AppText>
        <AppText
          variant={uses24HourClock ? 'title' : 'heading'}
          numberOfLines={1}
          adjustsFontSizeToFit>
          {time}
        </AppText>
      </Touchable>
      {isPicking && (
        <TimePickerDialog
          title={name}
          initialMinute={minute}
          uses24HourClock={uses24HourClock}
          onConfirm={confirmTime}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </Card>
  );
};
