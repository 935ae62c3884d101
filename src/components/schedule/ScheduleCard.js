import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {formatDays, formatTimeRange} from '../../domain/format';
import {isActiveNextDay} from '../../domain/schedules';
import {useTheme} from '../../hooks/useTheme';
import {selectTargetLights, selectUses24HourClock} from '../../redux/selectors';
import {saveSchedule} from '../../redux/thunks/schedules';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {ListRow} from '../common/ListRow';
import {ToggleSwitch} from '../common/ToggleSwitch';
import {SyncStatus} from '../control/SyncStatus';

// A no-break space keeps AM and PM on the line of their time.
const joinMeridiems = text => text.replace(/ (?=[AP]M)/g, '\u00A0');

/** One entry in the list of `targetId`. An entry of its zone is read-only. */
export const ScheduleCard = ({entry, number, targetId}) => {
  const {tw} = useTheme();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const uses24HourClock = useSelector(selectUses24HourClock);
  const hasLights = useSelector(
    state => selectTargetLights(state, targetId).length > 0,
  );
  const isReadOnly = entry.targetId !== targetId;
  const times = formatTimeRange(entry, uses24HourClock);
  const details = [
    formatDays(entry.days),
    `${entry.brightness}%`,
    isActiveNextDay(entry) && 'Ends next day',
  ]
    .filter(Boolean)
    .join(' · ');
  const linkProps = {
    'aria-label': `Entry ${number}, ${times}, ${details}`,
    onPress: () =>
      navigation.navigate('scheduleEdit', {targetId, scheduleId: entry.id}),
  };

  return (
    <Card>
      <ListRow
        {...(isReadOnly ? {} : linkProps)}
        leading={
          <View
            style={tw`h-8 w-8 items-center justify-center rounded-full bg-primaryContainer`}>
            <AppText
              variant="label"
              color="primary"
              maxFontSizeMultiplier={1.4}>
              {number}
            </AppText>
          </View>
        }
        title={joinMeridiems(times)}
        titleVariant={uses24HourClock ? 'header' : 'cardTitle'}
        titleColor={entry.enabled ? 'onSurface' : 'onSurfaceVariant'}
        subtitle={details}
        control={
          <ToggleSwitch
            label={`Entry ${number} enabled`}
            isOn={entry.enabled}
            isDisabled={isReadOnly}
            onChange={enabled => dispatch(saveSchedule({...entry, enabled}))}
          />
        }
      />
      <SyncStatus
        targetId={targetId}
        entry={entry}
        syncedText={
          hasLights ? 'Synced' : 'Saved for lights that join this zone'
        }
        style={tw`-mt-2 pb-3 pl-15 pr-4`}
      />
    </Card>
  );
};
