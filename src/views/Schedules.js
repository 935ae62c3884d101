import {useState} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {AppButton} from '../components/common/AppButton';
import {Hint} from '../components/common/Hint';
import {IconButton} from '../components/common/IconButton';
import {Screen} from '../components/common/Screen';
import {StateMessage} from '../components/common/StateMessage';
import {SyncStatus} from '../components/control/SyncStatus';
import {QuickSetupSheet} from '../components/schedule/QuickSetupSheet';
import {ScheduleBanners} from '../components/schedule/ScheduleBanners';
import {ScheduleCard} from '../components/schedule/ScheduleCard';
import {WeekTimeline} from '../components/schedule/WeekTimeline';
import {
  getAppliedEntries,
  getScheduleTargetId,
  getTarget,
  getTargetSyncState,
} from '../domain/home';
import {MAX_ENTRY_COUNT} from '../domain/schedules';
import {useTheme} from '../hooks/useTheme';
import {selectHome} from '../redux/selectors';

export const Schedules = ({navigation, route}) => {
  const {targetId} = route.params;
  const {tw} = useTheme();
  const home = useSelector(selectHome);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const entries = getAppliedEntries(home, targetId);
  const isReadOnly = getScheduleTargetId(home, targetId) !== targetId;
  const isFull = entries.length >= MAX_ENTRY_COUNT;
  // A deletion on its way to a light has no entry to show it.
  const areEntriesSynced = entries.every(
    entry => getTargetSyncState(home, targetId, {entry}) === 'synced',
  );

  const footer = (
    <>
      {isFull && (
        <Hint>The list is full. Delete a schedule to add another.</Hint>
      )}
      <View style={tw`flex-row flex-wrap gap-3`}>
        <AppButton
          variant="tonal"
          icon="lightning-bolt"
          label="Quick setup"
          onPress={() => setIsSheetOpen(true)}
          style={tw`grow`}
        />
        <AppButton
          icon="plus"
          label="Add"
          isDisabled={isFull}
          onPress={() => navigation.navigate('scheduleEdit', {targetId})}
          style={tw`grow`}
        />
      </View>
    </>
  );

  return (
    <>
      <View aria-hidden={isSheetOpen} collapsable={false} style={tw`flex-1`}>
        <Screen
          title="Schedules"
          subtitle={`${getTarget(home, targetId).name} · ${entries.length} of ${MAX_ENTRY_COUNT}`}
          actions={
            entries.length > 0 && (
              <IconButton
                icon="content-copy"
                label="Copy schedules"
                color="onHeader"
                onPress={() => navigation.navigate('copySchedules', {targetId})}
              />
            )
          }
          footer={!isReadOnly && footer}>
          <ScheduleBanners targetId={targetId} />
          {entries.length > 0 ? (
            <WeekTimeline entries={entries} />
          ) : (
            <StateMessage
              icon="calendar-clock"
              title="No schedules yet"
              message="Quick setup covers weekdays and weekends in a few taps. Schedules run even when your phone is away."
            />
          )}
          {entries.map((entry, index) => (
            <ScheduleCard
              key={entry.id}
              entry={entry}
              number={index + 1}
              targetId={targetId}
            />
          ))}
          {areEntriesSynced && (
            <SyncStatus
              targetId={targetId}
              resource="schedules"
              style={tw`px-1`}
            />
          )}
        </Screen>
      </View>
      {isSheetOpen && (
        <QuickSetupSheet
          targetId={targetId}
          entryCount={entries.length}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};
