import {getLevel} from './brightness';
import {validateName} from './names';
import {getDisplayedOutput, isOffline} from './summaries';

/** A scene is active when every one of its reachable lights matches it. */
export const isSceneActive = (scene, statuses) => {
  const states = scene.states.filter(
    ({lightId}) => !isOffline(statuses[lightId]),
  );
  return (
    states.length > 0 &&
    states.every(
      state =>
        getLevel(state) ===
        getLevel(getDisplayedOutput(statuses[state.lightId])),
    )
  );
};

/** Returns {field, message} for an invalid scene, or null. */
export const validateScene = ({id, name, states}, scenes) => {
  const message = validateName(name, {records: scenes, id, noun: 'scene'});
  if (message) {
    return {field: 'name', message};
  }
  return states.length === 0
    ? {field: 'lights', message: 'Choose at least one light.'}
    : null;
};
