import {SCENARIOS} from '../scenarios/scenarios';

const STORAGE_MODES = ['working', 'failing', 'slow'];

const readChoice = (query, name, choices) => {
  const value = query.get(name) ?? choices[0];
  if (!choices.includes(value)) {
    throw new Error(
      `Unknown ?${name}=${value}; expected one of: ${choices.join(', ')}`,
    );
  }
  return value;
};

/** Reads the preview's query parameters. The first choice is the default. */
export const readOptions = () => {
  const query = new URLSearchParams(window.location.search);
  return {
    scenario: readChoice(query, 'scenario', Object.keys(SCENARIOS)),
    storage: readChoice(query, 'storage', STORAGE_MODES),
    hasInsets: readChoice(query, 'insets', ['0', '1']) === '1',
    fontScale: Number(readChoice(query, 'fontScale', ['1', '1.5', '2'])),
  };
};

/** Returns the current URL with the query parameter `name` set to `value`. */
export const createUrlWithOption = (name, value) => {
  const url = new URL(window.location.href);
  url.searchParams.set(name, value);
  return url.href;
};

/** Sent to the top window once `window.preview` is set. */
export const PREVIEW_READY_EVENT = 'previewready';
