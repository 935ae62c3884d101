import {useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {parseTypedTime, toTypedTime} from '../../domain/typedTime';
import {useTheme} from '../../hooks/useTheme';
import {AppButton} from '../common/AppButton';
import {AppDialog} from '../common/AppDialog';
import {IconButton} from '../common/IconButton';
import {ClockFace} from './ClockFace';
import {TypedTimeFields} from './TypedTimeFields';

// The clock face does not fit on a narrower screen.
const MIN_CLOCK_WIDTH = 350;

/**
 * The library's own modal is not used: its typed mode has unlabelled fields,
 * reads 12 AM as noon, and changes an invalid time without a message.
 */
export const TimePickerDialog = ({
  title,
  initialMinute,
  uses24HourClock,
  onConfirm,
  onDismiss,
}) => {
  const {tw} = useTheme();
  const hasClock = useWindowDimensions().width >= MIN_CLOCK_WIDTH;
  const [isTyping, setIsTyping] = useState(!hasClock);
  const [time, setTime] = useState(toTypedTime(initialMinute, uses24HourClock));
  const [isErrorShown, setIsErrorShown] = useState(false);
  const {minute, error} = parseTypedTime(time);

  const runIfValid = action => (error ? setIsErrorShown(true) : action());

  const confirmTime = () => runIfValid(() => onConfirm(minute));

  const actions = (
    <>
      {hasClock && (
        <View style={tw`grow`}>
          <IconButton
            icon={isTyping ? 'clock-outline' : 'keyboard-outline'}
            label={isTyping ? 'Use the clock' : 'Type the time'}
            onPress={() => runIfValid(() => setIsTyping(!isTyping))}
          />
        </View>
      )}
      <AppButton variant="text" label="Cancel" onPress={onDismiss} />
      <AppButton variant="text" label="OK" onPress={confirmTime} />
    </>
  );

  return (
    <AppDialog
      title={title}
      actions={actions}
      onDismiss={onDismiss}
      style={tw`mx-4`}>
      {isTyping ? (
        <TypedTimeFields
          time={time}
          error={isErrorShown ? error : null}
          onChange={setTime}
          onSubmit={confirmTime}
        />
      ) : (
        <ClockFace
          minute={minute}
          uses24HourClock={uses24HourClock}
          onChange={value => setTime(toTypedTime(value, uses24HourClock))}
        />
      )}
    </AppDialog>
  );
};
