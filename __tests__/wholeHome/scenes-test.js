import {screen} from '@testing-library/react-native';
import {SCENARIOS} from '../../dev/scenarios';
import {
  chooseMenuItem,
  expectToast,
  getButton,
  openCard,
  pressButton,
  pressControl,
  toggleSwitch,
  typeText,
} from '../support/actions';
import {advanceTime, launchApp} from '../support/app';
import {getFieldValue, NO_CONNECTION, POLL_MS} from '../support/setup';
import {getLevels, launchConnectedApp} from '../support/wholeHome';

const createHome = (hallDevice = {}) => ({
  lights: [
    {name: 'Ceiling', on: true, brightness: 80},
    {name: 'Hall', on: false, brightness: 50, device: hallDevice},
    {name: 'Porch', on: true, brightness: 25},
  ],
  scenes: [
    {name: 'Evening', states: {Ceiling: {on: false}, Hall: {brightness: 20}}},
  ],
});

const openSceneEdit = async (buttonName, home = createHome()) => {
  const app = await launchApp(home);
  await pressButton('Edit scenes');
  await pressButton(buttonName);
  return app;
};

const saveScene = async name => {
  typeText('Name', name);
  await pressButton('Save');
};

const toggleLight = name => pressControl('checkbox', new RegExp(name));

const removeLight = async name => {
  await openCard(name);
  await chooseMenuItem('Remove light');
  await pressButton('Remove');
  await advanceTime(750);
};

describe('applying', () => {
  test('takes one tap from launch in the home scenario', async () => {
    const app = await launchApp(SCENARIOS.home);
    await pressButton('Movie night');
    expect(getLevels(app).slice(0, 4)).toEqual([0, 20, 0, 40]);
  });

  test('sets its lights and leaves the others alone', async () => {
    const app = await launchApp(createHome());
    await pressButton('Evening');
    expect(getLevels(app)).toEqual([0, 20, 25]);
    expect(app.getWrites('Porch')).toEqual([]);
  });

  test('a light that it switches off keeps its own brightness', async () => {
    const app = await launchApp(createHome());
    await pressButton('Evening');
    await toggleSwitch('Ceiling power');
    expect(app.getLight('Ceiling')).toMatchObject({on: true, brightness: 80});
  });

  test('sets the reachable lights and names the offline one', async () => {
    const app = await launchConnectedApp(createHome(NO_CONNECTION));
    await pressButton('Evening');
    expect(getLevels(app)).toEqual([0, 0, 25]);
    expectToast('Couldn’t reach Hall.');
  });
});

describe('the highlight', () => {
  test('appears once the lights match', async () => {
    await launchApp(createHome());
    expect(getButton('Evening')).not.toBeSelected();
    await pressButton('Evening');
    expect(getButton('Evening')).toBeSelected();
  });

  test('ends when a light changes by itself', async () => {
    const app = await launchApp(createHome());
    await pressButton('Evening');
    await app.updateLight('Hall', {brightness: 21});
    await advanceTime(POLL_MS);
    expect(getButton('Evening')).not.toBeSelected();
  });

  test('is absent when a light refuses the scene', async () => {
    const app = await launchApp(createHome());
    await app.updateLight('Hall', {httpStatus: 500});
    await pressButton('Evening');
    expect(getButton('Evening')).not.toBeSelected();
  });
});

describe('editing', () => {
  test('saves the chosen lights under a name and an icon', async () => {
    const app = await launchApp({...createHome(), scenes: []});
    await pressButton('New scene');
    await pressControl('radio', 'Candle icon');
    await toggleLight('Porch');
    await saveScene(' Dîner ');
    const {Ceiling, Hall} = app.seededHome.lights;
    expect(app.readRecords('Scene')).toMatchObject([
      {
        name: 'Dîner',
        icon: 'candle',
        states: [
          {lightId: Ceiling.id, isOn: true, brightness: 80},
          {lightId: Hall.id, isOn: false},
        ],
      },
    ]);
    expect(getButton('Dîner')).toBeSelected();
  });

  test.each([
    ['an empty name', '', /Enter a name/],
    ['a duplicate name', 'EVENING', /already have a scene/],
  ])('rejects %s', async (_, name, expectedMessage) => {
    const app = await openSceneEdit('New scene');
    await saveScene(name);
    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(getFieldValue('Name')).toBe(name);
    expect(app.readRecords('Scene')).toHaveLength(1);
  });

  test('rejects a scene without lights', async () => {
    await openSceneEdit('New scene');
    await pressButton('Select none');
    await saveScene('Nothing');
    expect(screen.getByText('Choose at least one light.')).toBeVisible();
  });

  test('renaming keeps the saved levels', async () => {
    const app = await openSceneEdit(/Evening/);
    const [scene] = app.readRecords('Scene');
    await saveScene('Dusk');
    expect(app.readRecords('Scene')).toEqual([{...scene, name: 'Dusk'}]);
  });

  test('"Use current levels" replaces the saved levels', async () => {
    const app = await openSceneEdit(/Evening/);
    await pressButton('Use current levels');
    await pressButton('Save');
    expect(app.readRecords('Scene')[0].states).toMatchObject([
      {isOn: true, brightness: 80},
      {isOn: false},
    ]);
  });

  test('deletes a scene after a confirmation', async () => {
    const app = await openSceneEdit(/Evening/);
    await pressButton('Delete scene');
    await pressButton('Delete');
    expect(screen.getByText('No scenes yet')).toBeVisible();
    expect(app.readRecords('Scene')).toEqual([]);
  });
});

describe('removing a light', () => {
  test('removes it from its scenes', async () => {
    const app = await launchApp(createHome());
    await removeLight('Hall');
    expect(app.readRecords('Scene')[0].states).toMatchObject([
      {lightId: app.seededHome.lights.Ceiling.id},
    ]);
  });

  test('a scene left without lights opens for editing', async () => {
    await launchApp(createHome());
    await removeLight('Hall');
    await removeLight('Ceiling');
    await pressButton('Evening');
    expect(screen.getByText('Edit scene')).toBeVisible();
  });
});
