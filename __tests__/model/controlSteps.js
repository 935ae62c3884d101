import fc from 'fast-check';
import {
  applyLightStates,
  prepareConnection,
  setBrightness,
  setPower,
  switchAllOff,
} from '../../src/redux/thunks/commands';
import {identifyLight} from '../../src/redux/thunks/identify';
import {refreshLights} from '../../src/redux/thunks/reports';
import {removeScene, saveScene} from '../../src/redux/thunks/scenes';
import {
  defineStepOn,
  getLightKeys,
  getTargetKeys,
  indexArbitrary,
  indexesArbitrary,
  nameArbitrary,
  pickItem,
  pickItems,
} from './choices';
import * as rules from './model';
import {applyEdit, getId, startOperation, takeSequenceNumber} from './world';

const getSceneKeys = ({model}) => Object.keys(model.scenes);

const getSaved = world => world.process.store.getState().saved;

export const CONTROL_STEPS = {
  setPower: defineStepOn(getTargetKeys, {
    weight: 2,
    fields: {isOn: fc.boolean()},
    runStep: (world, key, {isOn}) =>
      startOperation(world, setPower(getId(world, key), isOn)),
  }),
  setBrightness: defineStepOn(getTargetKeys, {
    weight: 3,
    fields: {value: fc.nat(100), isDragging: fc.boolean()},
    runStep: (world, key, {value, isDragging}) =>
      startOperation(
        world,
        setBrightness(getId(world, key), value, {isDragging}),
      ),
  }),
  switchAllOff: {
    weight: 1,
    runStep: world =>
      startOperation(world, dispatch => dispatch(switchAllOff()).completion),
  },
  identifyLight: defineStepOn(getLightKeys, {
    weight: 3,
    runStep: (world, key) =>
      startOperation(
        world,
        identifyLight(getSaved(world).lights[getId(world, key)]),
      ),
  }),
  openLightDetail: defineStepOn(getLightKeys, {
    weight: 1,
    runStep: (world, key) =>
      world.process.store.dispatch(prepareConnection(getId(world, key))),
  }),
  refreshLights: {
    weight: 1,
    runStep: world => startOperation(world, refreshLights()),
  },
  saveScene: {
    weight: 2,
    fields: {
      sceneIndex: indexArbitrary,
      name: nameArbitrary,
      lightIndexes: indexesArbitrary,
      brightness: fc.integer({min: 1, max: 100}),
    },
    runStep: (world, {sceneIndex, name, lightIndexes, brightness}) => {
      const newKey = `scene-${takeSequenceNumber(world)}`;
      const key = pickItem([...getSceneKeys(world), newKey], sceneIndex);
      const lightKeys = pickItems(getLightKeys(world), lightIndexes);
      const levels = Object.fromEntries(
        lightKeys.map(lightKey => [lightKey, brightness]),
      );
      const states = lightKeys.map(lightKey => ({
        lightId: getId(world, lightKey),
        isOn: true,
        brightness,
      }));
      applyEdit(
        world,
        model => rules.saveScene(model, {key, name, levels}),
        saveScene({id: key, name, icon: 'lightbulb', states}),
      );
    },
  },
  applyScene: defineStepOn(getSceneKeys, {
    weight: 1,
    runStep: (world, key) =>
      startOperation(
        world,
        applyLightStates(getSaved(world).scenes[key].states),
      ),
  }),
  removeScene: defineStepOn(getSceneKeys, {
    weight: 1,
    runStep: (world, key) =>
      applyEdit(world, model => delete model.scenes[key], removeScene(key)),
  }),
};
