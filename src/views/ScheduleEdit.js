import {useDispatch, useSelector} from 'react-redux';
import {v4 as createUuid} from 'uuid';
import {AppButton} from '../components/common/AppButton';
import {Card} from '../components/common/Card';
import {Divider} from '../components/common/Divider';
import {FieldError} from '../components/common/FieldError';
import {Hint} from '../components/common/Hint';
import {IconButton} from '../components/common/IconButton';
import {Screen} from '../components/common/Screen';
import {SectionTitle} from '../components/common/SectionTitle';
import {showToast} from '../components/common/showToast';
import {SwitchRow} from '../components/common/SwitchRow';
import {UnsavedChangesDialog} from '../components/common/UnsavedChangesDialog';
import {BrightnessField} from '../components/schedule/BrightnessField';
import {DayPicker} from '../components/schedule/DayPicker';
import {TimeRangeFields} from '../components/schedule/TimeRangeFields';
import {WeekTimeline} from '../components/schedule/WeekTimeline';
import {getOwnEntries} from '../domain/home';
import {
  getOverlapIntervals,
  isActiveNextDay,
  validateEntry,
} from '../domain/schedules';
import {useEditForm} from '../hooks/useEditForm';
import {useTargetName} from '../hooks/useTarget';
import {selectHome} from '../redux/selectors';
import {
  removeSchedule,
  restoreSchedule,
  saveSchedule,
} from '../redux/thunks/schedules';

const NEW_ENTRY = {
  days: 0,
  startMinute: 18 * 60,
  endMinute: 22 * 60,
  brightness: 70,
  enabled: true,
};

/** Parameters: {targetId}, with {scheduleId} to edit an entry. */
export const ScheduleEdit = ({route}) => {
  const {targetId, scheduleId} = route.params;
  const dispatch = useDispatch();
  const targetName = useTargetName(targetId);
  const entries = useSelector(state =>
    getOwnEntries(selectHome(state), targetId),
  );
  const savedEntry = entries.find(({id}) => id === scheduleId);
  const form = useEditForm(
    () => savedEntry ?? {...NEW_ENTRY, id: createUuid(), targetId},
  );
  const entry = form.values;
  const otherEntries = entries.filter(({id}) => id !== entry.id);
  const liveError = validateEntry(entry, entries);

  const saveEntry = () => {
    const error = form.submitEdit(saveSchedule(entry));
    if (error) {
      showToast(error.message);
    }
  };

  const undoDeletion = () => {
    const error = dispatch(restoreSchedule(savedEntry));
    if (error) {
      showToast(`Couldn’t bring it back. ${error.message}`);
    }
  };

  const deleteEntry = () => {
    if (savedEntry && !form.submitEdit(removeSchedule(scheduleId))) {
      showToast('Schedule deleted.', {onUndo: undoDeletion});
    }
  };

  return (
    <Screen
      title={scheduleId ? 'Edit schedule' : 'New schedule'}
      subtitle={targetName}
      actions={
        scheduleId && (
          <IconButton
            icon="trash-can-outline"
            label="Delete"
            color="onHeader"
            onPress={deleteEntry}
          />
        )
      }
      footer={<AppButton label="Save" onPress={saveEntry} />}>
      <SectionTitle title="Days" />
      <DayPicker
        days={entry.days}
        onChange={days => form.updateValues({days})}
      />
      <FieldError message={form.getError('days')} />
      <TimeRangeFields
        startMinute={entry.startMinute}
        endMinute={entry.endMinute}
        error={liveError?.field === 'times' ? liveError.message : null}
        onChange={form.updateValues}
      />
      {isActiveNextDay(entry) && <Hint>Ends the next day.</Hint>}
      <WeekTimeline
        entries={[...otherEntries, entry]}
        conflicts={otherEntries.flatMap(other =>
          getOverlapIntervals(entry, other),
        )}
      />
      <Card>
        <BrightnessField
          value={entry.brightness}
          onChange={brightness => form.updateValues({brightness})}
        />
        <Divider />
        <SwitchRow
          title="Enabled"
          isOn={entry.enabled}
          onChange={enabled => form.updateValues({enabled})}
        />
      </Card>
      <UnsavedChangesDialog guard={form.guard} />
    </Screen>
  );
};
