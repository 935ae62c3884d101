export const PLATFORMS = ['ios', 'android'];

/** Empties the module registry, so that the next require runs as platform. */
export const resetModulesForPlatform = platform => {
  jest.resetModules();
  require('react-native').Platform.OS = platform;
};
