import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import {shallowEqual, useSelector} from 'react-redux';
import {v4 as createUuid} from 'uuid';
import {AppButton} from '../components/common/AppButton';
import {AppText} from '../components/common/AppText';
import {Card} from '../components/common/Card';
import {ChoiceRow} from '../components/common/ChoiceRow';
import {DeleteAction} from '../components/common/DeleteAction';
import {FieldError} from '../components/common/FieldError';
import {Hint} from '../components/common/Hint';
import {NameField} from '../components/common/NameField';
import {Screen} from '../components/common/Screen';
import {SectionTitle} from '../components/common/SectionTitle';
import {UnsavedChangesDialog} from '../components/common/UnsavedChangesDialog';
import {
  DEFAULT_SCENE_ICON,
  SceneIconPicker,
} from '../components/home/SceneIconPicker';
import {getLevel} from '../domain/brightness';
import {formatLevel} from '../domain/format';
import {getDisplayedOutput} from '../domain/summaries';
import {useEditForm} from '../hooks/useEditForm';
import {selectHome, selectOfflineLightIds} from '../redux/selectors';
import {removeScene, saveScene} from '../redux/thunks/scenes';

const selectCurrentStates = state =>
  mapValues(state.status, (status, lightId) => {
    const {isOn, brightness} = getDisplayedOutput(status);
    return {lightId, isOn, brightness};
  });

/** Parameters: {sceneId} to edit a scene. */
export const SceneEdit = ({route}) => {
  const sceneId = route.params?.sceneId;
  const home = useSelector(selectHome);
  const currentStates = useSelector(selectCurrentStates, isEqual);
  const offlineIds = useSelector(selectOfflineLightIds, shallowEqual);
  const onlineStates = omit(currentStates, offlineIds);
  const scene = home.saved.scenes[sceneId];
  const form = useEditForm(() => ({
    id: sceneId ?? createUuid(),
    name: scene?.name ?? '',
    icon: scene?.icon ?? DEFAULT_SCENE_ICON,
    states: scene ? keyBy(scene.states, 'lightId') : onlineStates,
  }));
  const {states} = form.values;
  const refreshedStates = {
    ...states,
    ...pick(onlineStates, Object.keys(states)),
  };
  const isOutdated = Object.keys(states).some(
    id => getLevel(states[id]) !== getLevel(refreshedStates[id]),
  );
  const hasStates = Object.keys(states).length > 0;

  const setStates = nextStates => form.updateValues({states: nextStates});

  const submitScene = () =>
    form.submitEdit(saveScene({...form.values, states: Object.values(states)}));

  const renderLight = ({item: {id, name, zoneId}}) => {
    const isChecked = id in states;
    return (
      <Card>
        <ChoiceRow
          title={name}
          subtitle={[
            home.saved.zones[zoneId]?.name,
            offlineIds.includes(id) && 'Offline',
          ]
            .filter(Boolean)
            .join(' · ')}
          isChecked={isChecked}
          trailing={
            isChecked && (
              <AppText variant="label">
                {formatLevel(getLevel(states[id]))}
              </AppText>
            )
          }
          onPress={() =>
            setStates(
              isChecked
                ? omit(states, id)
                : {...states, [id]: currentStates[id]},
            )
          }
        />
      </Card>
    );
  };

  return (
    <Screen
      title={sceneId ? 'Edit scene' : 'New scene'}
      actions={
        scene && (
          <DeleteAction
            label="Delete scene"
            name={scene.name}
            consequence="The scene is deleted. Your lights stay as they are."
            onDelete={() => form.submitEdit(removeScene(sceneId))}
          />
        )
      }
      list={{data: home.lights, renderItem: renderLight}}
      footer={<AppButton label="Save" onPress={submitScene} />}>
      <NameField form={form} />
      <SceneIconPicker
        value={form.values.icon}
        onChange={icon => form.updateValues({icon})}
      />
      <SectionTitle
        title="Lights"
        action={
          <AppButton
            variant="text"
            label={hasStates ? 'Select none' : 'Select all'}
            onPress={() => setStates(hasStates ? {} : onlineStates)}
          />
        }
      />
      <Hint>
        The scene sets each chosen light to the level shown, and leaves the
        others alone.
      </Hint>
      <FieldError message={form.getError('lights')} />
      {isOutdated && (
        <AppButton
          variant="tonal"
          label="Use current levels"
          onPress={() => setStates(refreshedStates)}
        />
      )}
      <UnsavedChangesDialog guard={form.guard} />
    </Screen>
  );
};
