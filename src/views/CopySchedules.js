import sumBy from 'lodash/sumBy';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import {AppButton} from '../components/common/AppButton';
import {Card} from '../components/common/Card';
import {ChoiceRow} from '../components/common/ChoiceRow';
import {ConfirmationDialog} from '../components/common/ConfirmationDialog';
import {Hint} from '../components/common/Hint';
import {Screen} from '../components/common/Screen';
import {showToast} from '../components/common/showToast';
import {StateMessage} from '../components/common/StateMessage';
import {UnsavedChangesDialog} from '../components/common/UnsavedChangesDialog';
import {formatCount, formatNames} from '../domain/format';
import {
  getAppliedEntries,
  getOwnEntries,
  getScheduleTargetId,
  getTarget,
  getTargetLights,
  getTargetType,
} from '../domain/home';
import {toggleId} from '../domain/selection';
import {useEditForm} from '../hooks/useEditForm';
import {selectHome} from '../redux/selectors';
import {copySchedules} from '../redux/thunks/schedules';

const describeEntries = (home, targetId) => {
  const {length} = getOwnEntries(home, targetId);
  const kind = getTargetType(home, targetId) === 'zone' ? 'Zone' : 'Light';
  return `${kind} · ${length > 0 ? formatCount(length, 'schedule') : 'No schedules'}`;
};

const describeReplacement = (home, targets) => {
  const countEntries = ({id}) => getOwnEntries(home, id).length;
  const replacedTargets = targets.filter(countEntries);
  // A zone's first entries override those of its members.
  const overriddenLights = targets
    .filter(
      target =>
        getTargetType(home, target.id) === 'zone' && !countEntries(target),
    )
    .flatMap(zone => getTargetLights(home, zone.id))
    .filter(countEntries);
  const replacement =
    replacedTargets.length > 0
      ? `This replaces the ${formatCount(sumBy(replacedTargets, countEntries), 'schedule')} of ${formatNames(replacedTargets)}.`
      : 'Nothing is replaced.';
  return overriddenLights.length > 0
    ? `${replacement} ${formatNames(overriddenLights)} will follow the zone instead of their own schedules.`
    : replacement;
};

const describeAutoMode = (home, targets) => {
  const autoLights = home.lights.filter(
    light =>
      home.plans[light.id].mode === 'auto' &&
      targets.some(({id}) => id === light.id || id === light.zoneId),
  );
  return autoLights.length > 0
    ? ` ${formatNames(autoLights)} won’t follow the schedules until you turn off auto mode.`
    : '';
};

export const CopySchedules = ({navigation, route}) => {
  const {targetId: sourceId} = route.params;
  const home = useSelector(selectHome);
  const form = useEditForm({targetIds: []});
  const [isAsking, setIsAsking] = useState(false);
  const {targetIds} = form.values;
  const entryCount = formatCount(
    getAppliedEntries(home, sourceId).length,
    'schedule',
  );
  const ownerId = getScheduleTargetId(home, sourceId);
  // A light that follows its zone would not run its copy.
  const candidates = [...home.zones, ...home.lights].filter(
    ({id}) => id !== ownerId && getScheduleTargetId(home, id) === id,
  );
  const targets = candidates.filter(({id}) => targetIds.includes(id));

  const confirmCopy = () => {
    setIsAsking(false);
    if (!form.submitEdit(copySchedules(sourceId, targetIds))) {
      showToast(`Copied to ${formatNames(targets)}.`);
    }
  };

  const renderCandidate = ({item: {id, name}}) => (
    <Card>
      <ChoiceRow
        title={name}
        subtitle={describeEntries(home, id)}
        isChecked={targetIds.includes(id)}
        onPress={() => form.updateValues({targetIds: toggleId(targetIds, id)})}
      />
    </Card>
  );

  const headerProps = {
    title: 'Copy schedules',
    subtitle: `From ${getTarget(home, sourceId).name}`,
  };

  return candidates.length === 0 ? (
    <Screen {...headerProps}>
      <StateMessage
        icon="content-copy"
        title="Nowhere to copy to"
        message="You have no other light or zone that could use these schedules."
        action={{label: 'Go back', onPress: navigation.goBack}}
      />
    </Screen>
  ) : (
    <Screen
      {...headerProps}
      list={{data: candidates, renderItem: renderCandidate}}
      footer={
        <AppButton
          label="Copy"
          isDisabled={targets.length === 0}
          onPress={() => setIsAsking(true)}
        />
      }>
      <Hint>
        Choose where to copy the {entryCount}. Lights that follow a zone’s
        schedules get them through their zone.
      </Hint>
      <ConfirmationDialog
        isVisible={isAsking}
        title={`Copy ${entryCount} to ${formatNames(targets)}?`}
        message={
          describeReplacement(home, targets) + describeAutoMode(home, targets)
        }
        confirmLabel="Copy schedules"
        isDestructive={false}
        onConfirm={confirmCopy}
        onCancel={() => setIsAsking(false)}
      />
      <UnsavedChangesDialog
        guard={form.guard}
        message="Nothing has been copied yet."
      />
    </Screen>
  );
};
