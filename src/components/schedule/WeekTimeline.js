import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {formatHour, formatWeek} from '../../domain/format';
import {getIntervals} from '../../domain/schedules';
import {
  getDayIndex,
  getWeekMinute,
  MINUTES_PER_DAY,
  SHORT_DAY_NAMES,
} from '../../domain/week';
import {useNow} from '../../hooks/useNow';
import {useTheme} from '../../hooks/useTheme';
import {selectUses24HourClock} from '../../redux/selectors';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';

const AXIS_HOURS = [0, 6, 12, 18, 24];
const MIN_BLOCK_OPACITY = 0.45;

const toPercent = minutes => `${(minutes / MINUTES_PER_DAY) * 100}%`;

const toBlocks = entry =>
  getIntervals(entry).map(interval => ({
    ...interval,
    color: entry.enabled ? 'brightnessFill' : 'outline',
    opacity: entry.enabled
      ? MIN_BLOCK_OPACITY + ((1 - MIN_BLOCK_OPACITY) * entry.brightness) / 100
      : MIN_BLOCK_OPACITY,
  }));

/** Draws `entries` on the week, with the intervals `conflicts` in red. */
export const WeekTimeline = ({entries, conflicts = []}) => {
  const {tw} = useTheme();
  const uses24HourClock = useSelector(selectUses24HourClock);
  const weekMinute = getWeekMinute(useNow());
  const blocks = [
    ...entries.flatMap(toBlocks),
    ...conflicts.map(interval => ({
      ...interval,
      color: 'conflict',
      opacity: 1,
    })),
  ];
  const labelProps = {variant: 'small', maxFontSizeMultiplier: 1.2};

  return (
    <Card
      accessible
      role="img"
      aria-label={`Week timeline. ${formatWeek(entries, uses24HourClock)}`}
      style={tw`gap-1.5 p-4 pb-3`}>
      {SHORT_DAY_NAMES.map((dayName, dayIndex) => {
        const isToday = dayIndex === getDayIndex(weekMinute);
        return (
          <View key={dayName} style={tw`flex-row items-center`}>
            <AppText
              {...labelProps}
              variant={isToday ? 'strongSmall' : 'small'}
              color={isToday ? 'primary' : 'onSurfaceVariant'}
              style={tw`w-10`}>
              {dayName}
            </AppText>
            <View style={tw`h-3.5 flex-1 rounded bg-surfaceVariant`}>
              {blocks
                .filter(block => getDayIndex(block.start) === dayIndex)
                .map(({start, end, color, opacity}, index) => (
                  <View
                    key={index}
                    style={[
                      tw`absolute h-full min-w-0.5 rounded bg-${color}`,
                      {
                        left: toPercent(start % MINUTES_PER_DAY),
                        width: toPercent(end - start),
                        opacity,
                      },
                    ]}
                  />
                ))}
              {isToday && (
                <View
                  style={[
                    tw`absolute -top-0.5 -ml-0.5 h-4.5 w-1 border-l border-r border-surface bg-primary`,
                    {left: toPercent(weekMinute % MINUTES_PER_DAY)},
                  ]}
                />
              )}
            </View>
          </View>
        );
      })}
      <View style={tw`-mr-4 ml-6 flex-row justify-between`}>
        {AXIS_HOURS.map(hour => (
          <AppText
            key={hour}
            {...labelProps}
            color="onSurfaceVariant"
            style={tw`w-8 text-center`}>
            {formatHour(hour, uses24HourClock)}
          </AppText>
        ))}
      </View>
    </Card>
  );
};
