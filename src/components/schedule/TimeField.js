import {useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {
  en,
  registerTranslation,
  TimePickerModal,
} from 'react-native-paper-dates';
import {useSelector} from 'react-redux';
import {formatTime} from '../../domain/format';
import {MINUTES_PER_DAY} from '../../domain/week';
import {useTheme} from '../../hooks/useTheme';
import {selectUses24HourClock} from '../../redux/selectors';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {Touchable} from '../common/Touchable';

registerTranslation('en', en);

// The picker's clock face does not fit a narrower window.
const MIN_CLOCK_WIDTH = 340;

/** `minute` counts from midnight. `name` is the field's full name. */
export const TimeField = ({label, name, minute, onChange}) => {
  const {tw} = useTheme();
  const {width} = useWindowDimensions();
  const uses24HourClock = useSelector(selectUses24HourClock);
  const [isPicking, setIsPicking] = useState(false);
  const time = formatTime(minute, uses24HourClock);

  const confirmTime = ({hours, minutes}) => {
    setIsPicking(false);
    onChange((hours * 60 + minutes) % MINUTES_PER_DAY);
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
        <TimePickerModal
          visible
          label={name}
          confirmLabel="OK"
          hours={Math.floor(minute / 60)}
          minutes={minute % 60}
          use24HourClock={uses24HourClock}
          defaultInputType={width < MIN_CLOCK_WIDTH ? 'keyboard' : 'picker'}
          onConfirm={confirmTime}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </Card>
  );
};
