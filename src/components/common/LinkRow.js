import {Icon} from './Icon';
import {ListRow} from './ListRow';

/** A row that opens another screen. */
export const LinkRow = props => (
  <ListRow trailing={<Icon name="chevron-right" />} {...props} />
);
