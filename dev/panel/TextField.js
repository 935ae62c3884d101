export const TextField = ({label, value, onChange}) => (
  <label className="field">
    {label}
    <input
      type="text"
      autoComplete="off"
      spellCheck={false}
      value={value}
      onChange={event => onChange(event.target.value)}
    />
  </label>
);
