// Warnings that third-party libraries cause under react-native-web only.
const EXEMPT_MESSAGES = [
  // React Navigation and Paper pass `pointerEvents` as a prop.
  'props.pointerEvents is deprecated',
  // React Navigation and Paper use the phone's shadow styles.
  '"shadow*" style props are deprecated',
  // The browser has no native animation driver.
  'Animated: `useNativeDriver` is not supported',
];

/** Returns an array that receives each error and warning of `page`. */
export const collectPageProblems = page => {
  const problems = [];
  page.on('pageerror', error =>
    problems.push(`pageerror: ${error.stack || error.message}`),
  );
  page.on('console', message => {
    const text = message.text();
    if (
      ['error', 'warning'].includes(message.type()) &&
      !EXEMPT_MESSAGES.some(prefix => text.startsWith(prefix))
    ) {
      problems.push(`console.${message.type()}: ${text}`);
    }
  });
  return problems;
};
