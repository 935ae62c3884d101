import {screen} from '@testing-library/react-native';
import {SCENARIOS} from '../../dev/scenarios';
import {ConnectionLine} from '../../src/components/control/ConnectionLine';
import {HomeSummary} from '../../src/components/home/HomeSummary';
import {getCard, openCard, pressButton} from '../support/actions';
import {launchApp} from '../support/app';

jest.mock('../../src/components/control/ConnectionLine', () => ({
  ConnectionLine: jest.fn(),
}));
jest.mock('../../src/components/home/HomeSummary', () => ({
  HomeSummary: jest.fn(),
}));

afterEach(() =>
  [ConnectionLine, HomeSummary].forEach(mock => mock.mockReset()),
);

const failRendering = component => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  component.mockImplementation(() => {
    throw new Error('Injected render error');
  });
};

test('a screen that throws offers a way back to Home', async () => {
  await launchApp(SCENARIOS.single);
  failRendering(ConnectionLine);
  await openCard('Desk lamp');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await pressButton('Back to Lights');

  expect(getCard('Desk lamp')).toBeOnTheScreen();
});

test('Home offers Retry after it throws', async () => {
  failRendering(HomeSummary);
  await launchApp(SCENARIOS.single);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  HomeSummary.mockReset();

  await pressButton('Retry');

  expect(getCard('Desk lamp')).toBeOnTheScreen();
});
