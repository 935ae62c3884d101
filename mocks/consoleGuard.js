import {format} from 'node:util';

// Warnings of libraries that do not depend on the app's code.
const EXEMPT_MESSAGES = [
  // React Navigation's stack reads this export when it loads.
  'InteractionManager has been deprecated',
  // The test renderer has no native views for the bottom sheet to find.
  "Couldn't find the scrollable node handle id",
];

const messages = [];

const recordMessage = (...args) => {
  const message = format(...args);
  if (!EXEMPT_MESSAGES.some(prefix => message.startsWith(prefix))) {
    messages.push(message);
  }
};

// Any other warning or error fails the test. A test that expects one replaces
// the method with `jest.spyOn(console, 'error').mockImplementation()`.
const installGuard = () => {
  console.warn = recordMessage;
  console.error = recordMessage;
};

installGuard();
beforeEach(installGuard);

afterEach(() => {
  const unexpectedMessages = messages.splice(0);
  if (unexpectedMessages.length > 0) {
    throw new Error(
      `Unexpected console output:\n${unexpectedMessages.join('\n')}`,
    );
  }
});
