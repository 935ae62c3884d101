import {useState} from 'react';
import {View} from 'react-native';
import {TimePicker} from 'react-native-paper-dates';
import {MINUTES_PER_DAY} from '../../domain/week';
import {useTheme} from '../../hooks/useTheme';

/** Screen readers cannot operate it; they use TypedTimeFields instead. */
export const ClockFace = ({minute, uses24HourClock, onChange}) => {
  const {tw} = useTheme();
  const [focusedPart, setFocusedPart] = useState('hours');

  const changeTime = ({hours, minutes, focused = focusedPart}) => {
    setFocusedPart(focused);
    onChange((hours * 60 + minutes) % MINUTES_PER_DAY);
  };

  return (
    <View aria-hidden style={tw`items-center`}>
      <TimePicker
        inputType="picker"
        hours={Math.floor(minute / 60)}
        minutes={minute % 60}
        focused={focusedPart}
        use24HourClock={uses24HourClock}
        onChange={changeTime}
        onFocusInput={setFocusedPart}
      />
    </View>
  );
};
