/** Throws if `patch` has a key that is not in `fieldNames`. */
export const assertKnownFields = (patch, fieldNames) => {
  const unknownField = Object.keys(patch).find(
    name => !fieldNames.includes(name),
  );
  if (unknownField) {
    throw new Error(
      `Unknown field "${unknownField}"; expected one of: ${fieldNames.join(', ')}`,
    );
  }
};
