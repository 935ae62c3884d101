import fc from 'fast-check';

// A step names its light, zone or entry by an index into those that exist when
// it runs, so every subsequence of a sequence is valid and shrinking works.

export const indexArbitrary = fc.nat(11);

export const indexesArbitrary = fc.array(indexArbitrary, {maxLength: 3});

// Few names, so that duplicates occur.
export const nameArbitrary = fc.constantFrom(
  'Porch',
  'PORCH',
  'Desk',
  'Hall',
  'Loft',
  'Kim’s "den"',
  '💡',
);

export const pickItem = (items, index) => items[index % items.length];

export const pickItems = (items, indexes) =>
  items.filter(item => indexes.some(index => pickItem(items, index) === item));

export const getDeviceIds = ({simulator}) =>
  simulator.getDevices().map(device => device.deviceId);

/** Leaves out a light whose removal is in progress. */
export const getLightKeys = ({model, operationKeys}) =>
  Object.keys(model.lights).filter(key => !operationKeys.has(`remove ${key}`));

export const getZoneKeys = ({model}) => Object.keys(model.zones);

export const getTargetKeys = world => [
  ...getLightKeys(world),
  ...getZoneKeys(world),
];

/**
 * Defines a step on one of `getKeys(world)`. `runStep(world, key, values)` is
 * skipped if there is none.
 */
export const defineStepOn = (getKeys, {weight, fields = {}, runStep}) => ({
  weight,
  fields: {index: indexArbitrary, ...fields},
  runStep: (world, values) => {
    const key = pickItem(getKeys(world), values.index);
    if (key !== undefined) {
      runStep(world, key, values);
    }
  },
});
