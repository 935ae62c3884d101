/** Returns a function that gives a field its props for one key of `values`. */
export const createFieldBinder = (values, applyPatch) => key => ({
  value: values[key],
  onChange: value => applyPatch({[key]: value}),
});
