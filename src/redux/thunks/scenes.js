import {normalizeName} from '../../domain/names';
import {validateScene} from '../../domain/scenes';
import {deleteScene, putScene} from '../../realm/sceneRealm';
import {selectScenes} from '../selectors';
import {commitChanges} from './storage';

/** Creates or updates the scene `scene.id`. Returns null or {field, message}. */
export const saveScene = scene => (dispatch, getState) => {
  const {lights} = getState().saved;
  const states = scene.states.filter(({lightId}) => lightId in lights);
  const values = {...scene, states, name: normalizeName(scene.name)};
  return (
    validateScene(values, selectScenes(getState())) ??
    dispatch(commitChanges(transaction => putScene(transaction, values)))
  );
};

export const removeScene = id =>
  commitChanges(transaction => deleteScene(transaction, id));
