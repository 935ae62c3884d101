import {screen} from '@testing-library/react-native';
import {
  dragSlider,
  getButton,
  getCard,
  getSlider,
  getSwitch,
  openCard,
  pressButton,
  toggleSwitch,
} from '../support/actions';
import {advanceTime} from '../support/app';
import {
  getMemberValues,
  launchHome,
  launchZone,
  LIGHT_NAME,
  OFFLINE,
  ONLINE,
  POLL_MS,
  TRANSPORTS,
  ZONE_NAME,
} from './fixtures';
import {getHeading, getRadio} from './steps';

const POWER_SWITCH = `${ZONE_NAME} power`;

const createLitMember = (brightness, device) => ({
  on: true,
  brightness,
  device,
});

const launchZoneDetail = async members => {
  const app = await launchZone({members});
  await openCard(ZONE_NAME);
  return app;
};

test('Home has cards for zones and ungrouped lights, not for members', async () => {
  await launchZone({otherLights: [{name: LIGHT_NAME}]});

  expect(getCard(ZONE_NAME)).toHaveAccessibleName(/2 lights/);
  expect(getCard(LIGHT_NAME)).toBeOnTheScreen();
  expect(screen.queryByText('Ceiling')).toBeNull();
});

describe.each(TRANSPORTS)('over $label', ({device, transport}) => {
  test('switching on restores the brightness of each member', async () => {
    const app = await launchZone({
      members: [
        {brightness: 20, device},
        {brightness: 90, device},
      ],
    });

    await toggleSwitch(POWER_SWITCH);

    expect([
      ...app.getWrites('Ceiling'),
      ...app.getWrites('Counter'),
    ]).toMatchObject([
      {transport, body: {on: true, brightness: 20}},
      {transport, body: {on: true, brightness: 90}},
    ]);
  });

  test('the slider sets every member', async () => {
    const app = await launchZoneDetail([createLitMember(20, device), {device}]);

    await dragSlider([30, 45]);
    await advanceTime(1000);

    expect(getMemberValues(app, 'brightness')).toEqual([45, 45]);
    expect(getMemberValues(app, 'on')).toEqual([true, true]);
  });
});

test('a slow member does not delay the command to another', async () => {
  const app = await launchZone();
  app.updateLight('Ceiling', {latencyMs: 1900});

  await toggleSwitch(POWER_SWITCH);

  expect(app.getLight('Counter').on).toBe(true);
});

describe('a mixed zone', () => {
  test('is on at the mean of its lit members', async () => {
    await launchHome({
      zones: [{name: ZONE_NAME}],
      lights: [createLitMember(20), createLitMember(70), {brightness: 100}].map(
        light => ({...light, zone: ZONE_NAME}),
      ),
    });

    expect(getCard(ZONE_NAME)).toHaveAccessibleName(/, on, 45%,/);
  });

  test('shows the most common mode', async () => {
    await launchHome({
      zones: [{name: ZONE_NAME}],
      lights: [{}, {auto: {}}, {auto: {}}].map(light => ({
        ...light,
        zone: ZONE_NAME,
      })),
    });

    expect(getCard(ZONE_NAME)).toHaveAccessibleName(/, Auto$/);
  });

  test('highlights a chip only once all members match it', async () => {
    await launchZoneDetail([createLitMember(20), createLitMember(60)]);
    expect(screen.getByLabelText('40%')).not.toBeSelected();

    await pressButton('40%');

    expect(screen.getByLabelText('40%')).toBeSelected();
  });
});

describe('a partly offline zone', () => {
  const members = [createLitMember(40), createLitMember(100, OFFLINE)];

  test('counts the offline member apart from its brightness', async () => {
    await launchZone({members});

    expect(getCard(ZONE_NAME)).toHaveAccessibleName(/on, 40%,.*1 offline/);
  });

  test('lists each member with its status', async () => {
    await launchZoneDetail(members);

    expect(getCard('Ceiling')).toHaveAccessibleName(/on, 40%, Wi-Fi/);
    expect(getCard('Counter')).toHaveAccessibleName(/Offline/);
  });

  test('names the member that a command skips', async () => {
    await launchZoneDetail(members);

    await pressButton('60%');

    expect(screen.getByText('Couldn’t reach Counter.')).toBeOnTheScreen();
  });

  test('shows off when switched off, and keeps the saved state of the offline member', async () => {
    const app = await launchZone({members});

    await toggleSwitch(POWER_SWITCH);
    await advanceTime(POLL_MS);

    expect(getSwitch(POWER_SWITCH)).not.toBeChecked();
    expect(app.readRecords('Light')).toMatchObject([
      {name: 'Ceiling', isOn: false},
      {name: 'Counter', isOn: true, brightness: 100},
    ]);
  });

  test('does not replay a command when the member returns', async () => {
    const app = await launchZone({members});
    await toggleSwitch(POWER_SWITCH);

    app.updateLight('Counter', ONLINE);
    await advanceTime(POLL_MS);

    expect(getCard(ZONE_NAME)).toHaveAccessibleName(/on, 100%/);
    expect(app.getWrites('Counter')).toEqual([]);
  });
});

test('a fully offline zone disables power, brightness and mode only', async () => {
  await launchZoneDetail([{device: OFFLINE}, {device: OFFLINE}]);

  expect(getSwitch(POWER_SWITCH)).toBeDisabled();
  expect(getSlider()).toBeDisabled();
  expect(getRadio('Auto')).toBeDisabled();
  expect(getButton(/Schedules/)).toBeEnabled();
});

describe('an empty zone', () => {
  test('has a card that says so, with a disabled switch', async () => {
    await launchZone({members: [], otherLights: [{}]});

    expect(getCard(ZONE_NAME)).toHaveAccessibleName(/No lights/);
    expect(getSwitch(POWER_SWITCH)).toHaveProp('disabled', true);
  });

  test('leads to the choice of its lights', async () => {
    await launchZoneDetail([]);

    await pressButton('Choose lights');

    expect(getHeading('Edit zone')).toBeOnTheScreen();
  });
});
