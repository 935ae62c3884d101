/** `options` is a list of [value, text]; a value may be any JSON primitive. */
export const SelectField = ({label, value, options, onChange}) => {
  const isListed = options.some(([optionValue]) => optionValue === value);
  const allOptions = isListed ? options : [...options, [value, String(value)]];
  return (
    <label className="field">
      {label}
      <select
        value={JSON.stringify(value)}
        onChange={event => onChange(JSON.parse(event.target.value))}>
        {allOptions.map(([optionValue, text]) => (
          <option key={text} value={JSON.stringify(optionValue)}>
            {text}
          </option>
        ))}
      </select>
    </label>
  );
};
