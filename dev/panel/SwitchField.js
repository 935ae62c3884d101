export const SwitchField = ({label, value, onChange}) => (
  <label className="field">
    {label}
    <input
      type="checkbox"
      role="switch"
      checked={value}
      onChange={event => onChange(event.target.checked)}
    />
  </label>
);
