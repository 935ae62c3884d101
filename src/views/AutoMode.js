import isEqual from 'lodash/isEqual';
import {useSelector} from 'react-redux';
import {AppButton} from '../components/common/AppButton';
import {Banner} from '../components/common/Banner';
import {Card} from '../components/common/Card';
import {Divider} from '../components/common/Divider';
import {Screen} from '../components/common/Screen';
import {SectionTitle} from '../components/common/SectionTitle';
import {SegmentedControl} from '../components/common/SegmentedControl';
import {SwitchRow} from '../components/common/SwitchRow';
import {UnsavedChangesDialog} from '../components/common/UnsavedChangesDialog';
import {AmbientCard} from '../components/control/AmbientCard';
import {DurationStepper} from '../components/control/DurationStepper';
import {SyncStatus} from '../components/control/SyncStatus';
import {getAutoValues} from '../domain/autoSettings';
import {formatNames, SENSITIVITY_LABELS} from '../domain/format';
import {getTarget, getTargetLights} from '../domain/home';
import {useEditForm} from '../hooks/useEditForm';
import {useTheme} from '../hooks/useTheme';
import {selectHome} from '../redux/selectors';
import {saveAutoSetting} from '../redux/thunks/modes';

export const AutoMode = ({route}) => {
  const {targetId} = route.params;
  const {tw} = useTheme();
  const home = useSelector(selectHome);
  const getSavedValues = id => getAutoValues(home.saved.autoSettings[id]);
  const form = useEditForm(() => getSavedValues(targetId));
  const {values, updateValues} = form;
  const differingLights = getTargetLights(home, targetId).filter(
    light => !isEqual(getSavedValues(light.id), getSavedValues(targetId)),
  );

  return (
    <Screen
      title="Auto mode"
      subtitle={getTarget(home, targetId).name}
      footer={
        <AppButton
          label="Save"
          onPress={() => form.submitEdit(saveAutoSetting(targetId, values))}
        />
      }>
      <AmbientCard targetId={targetId} />
      <SyncStatus targetId={targetId} resource="auto" style={tw`px-1`} />
      {differingLights.length > 0 && (
        <Banner
          icon="information-outline"
          title={`Set differently on ${formatNames(differingLights)}`}
          message="Saving applies this setting to every light in the zone."
        />
      )}
      <Card>
        <SwitchRow
          title="Auto mode"
          subtitle="Turns on when it gets dark. Schedules pause while this is on."
          isOn={values.enabled}
          onChange={enabled => updateValues({enabled})}
        />
      </Card>
      <SectionTitle title="Sensitivity" />
      <SegmentedControl
        label="Sensitivity"
        labels={SENSITIVITY_LABELS}
        value={values.sensitivity}
        onChange={sensitivity => updateValues({sensitivity})}
      />
      <Card>
        <SwitchRow
          title="Limit duration"
          subtitle="Switches off until the next dark period."
          isOn={values.durationLimited}
          onChange={durationLimited => updateValues({durationLimited})}
        />
        {values.durationLimited && (
          <>
            <Divider />
            <DurationStepper
              hours={values.durationHours}
              onChange={durationHours => updateValues({durationHours})}
            />
          </>
        )}
      </Card>
      <UnsavedChangesDialog guard={form.guard} />
    </Screen>
  );
};
