import {TextField} from './TextField';

/** Edits the value `field` of a `useEditForm` form. */
export const NameField = ({form, field = 'name', label = 'Name', ...props}) => (
  <TextField
    label={label}
    value={form.values[field]}
    error={form.getError(field)}
    onChangeText={text => form.updateValues({[field]: text})}
    autoComplete="off"
    returnKeyType="done"
    {...props}
  />
);
