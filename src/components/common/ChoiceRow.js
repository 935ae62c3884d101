import {Icon} from './Icon';
import {ListRow} from './ListRow';

const ICONS = {
  checkbox: {true: 'checkbox-marked', false: 'checkbox-blank-outline'},
  radio: {true: 'radiobox-marked', false: 'radiobox-blank'},
};

/** `role` is 'checkbox' or 'radio'. */
export const ChoiceRow = ({
  role = 'checkbox',
  isChecked,
  isDisabled,
  ...props
}) => {
  const enabledColor = isChecked ? 'primary' : 'onSurfaceVariant';
  return (
    <ListRow
      role={role}
      aria-checked={isChecked}
      disabled={isDisabled}
      leading={
        <Icon
          name={ICONS[role][isChecked]}
          color={isDisabled ? 'outline' : enabledColor}
        />
      }
      {...props}
    />
  );
};
