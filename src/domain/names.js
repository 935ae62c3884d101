import {countGraphemes} from 'unicode-segmenter/grapheme';

const MAX_NAME_LENGTH = 30;

// Pasted text can contain these, and `trim` keeps them.
const ZERO_WIDTH_SPACES = /[\u200b\u2060]/g;

export const normalizeName = name =>
  name
    .replace(ZERO_WIDTH_SPACES, '')
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .trim();

const toComparisonKey = name => normalizeName(name).toLowerCase();

/**
 * Returns the message for an invalid `name`, or null. `records` are the saved
 * records of the same kind, `id` is the record being renamed, and `noun` names
 * the kind in the message.
 */
export const validateName = (name, {records, id, noun}) => {
  const length = countGraphemes(normalizeName(name));
  if (length === 0) {
    return 'Enter a name.';
  }
  if (length > MAX_NAME_LENGTH) {
    return `Use ${MAX_NAME_LENGTH} characters or fewer. This name has ${length}.`;
  }
  const key = toComparisonKey(name);
  const duplicate = records.find(
    record => record.id !== id && toComparisonKey(record.name) === key,
  );
  return duplicate
    ? `You already have a ${noun} named “${duplicate.name}”.`
    : null;
};

export const suggestLightName = lights => {
  const usedKeys = new Set(lights.map(light => toComparisonKey(light.name)));
  let number = lights.length + 1;
  while (usedKeys.has(`light ${number}`)) {
    number += 1;
  }
  return `Light ${number}`;
};
