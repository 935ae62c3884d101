import {screen} from '@testing-library/react-native';
import {
  chooseMenuItem,
  expectToast,
  pressButton,
  typeText,
} from '../support/actions';
import {getFieldValue, openDeskLamp} from '../support/setup';

const createDiskError = () => new Error('No space left on device');

const failChange = realm =>
  jest.spyOn(realm, 'create').mockImplementation(() => {
    throw createDiskError();
  });

// Realm commits outside its own try block, so the transaction stays open.
const failCommit = realm =>
  jest.spyOn(realm, 'write').mockImplementation(applyChanges => {
    realm.beginTransaction();
    applyChanges();
    throw createDiskError();
  });

describe.each([
  ['a change', failChange],
  ['the commit', failCommit],
])('when %s in a Realm write throws', (_, injectFault) => {
  const failRename = async () => {
    const app = await openDeskLamp();
    await chooseMenuItem('Rename');
    typeText('Name', 'Reading lamp');
    jest.spyOn(console, 'error').mockImplementation();
    const fault = injectFault(app.realm);
    await pressButton('Save');
    fault.mockRestore();
    return app;
  };

  test('the owner sees an error and keeps the typed name', async () => {
    await failRename();

    expectToast(/^Couldn’t save/);
    expect(getFieldValue('Name')).toBe('Reading lamp');
  });

  test('the screen matches what is saved', async () => {
    const app = await failRename();

    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.getByRole('heading', {name: 'Desk lamp'})).toBeOnTheScreen();
    expect(app.readRecords('Light')).toMatchObject([{name: 'Desk lamp'}]);
  });

  test('saving again succeeds', async () => {
    const app = await failRename();

    await pressButton('Save');

    expect(
      screen.getByRole('heading', {name: 'Reading lamp'}),
    ).toBeOnTheScreen();
    expect(app.readRecords('Light')).toMatchObject([{name: 'Reading lamp'}]);
  });
});
