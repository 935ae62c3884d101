/**
 * `launch` holds the options of the preview's `loadHome`. Each step receives the
 * actions of stateDriver.mjs.
 */
export const defineState = (name, launch, ...steps) => ({name, launch, steps});

export const pressControl = (name, role) => actions =>
  actions.pressControl(name, role);
export const openCard = name => pressControl(new RegExp(`^${name},`));
export const chooseMenuItem = name => async actions => {
  await actions.pressControl('More options');
  await actions.pressControl(name, 'menuitem');
};
export const typeText =
  (label, text) =>
  ({page}) =>
    page.getByRole('textbox', {name: label, exact: true}).fill(text);
export const typeCorrectPassword = async actions => {
  const {password} = await actions.simulator.getAccessPoint();
  await typeText('Password', password)(actions);
};
export const waitForText =
  text =>
  ({page}) =>
    page.getByText(text).filter({visible: true}).last().waitFor();
export const skipUntilText = text => actions => actions.skipUntilText(text);
export const scrollToText =
  text =>
  ({page}) =>
    page
      .getByText(text)
      .last()
      .evaluate(element => element.scrollIntoView({block: 'center'}));
export const updateDevices =
  patch =>
  async ({simulator}) => {
    for (const {deviceId} of await simulator.getDevices()) {
      await simulator.updateDevice(deviceId, patch);
    }
  };

export const EMPTY = {scenario: 'empty'};
export const SINGLE = {scenario: 'single'};
export const HOME = {scenario: 'home'};
