import {useTheme} from '../../hooks/useTheme';
import {ScrollTarget} from './ScrollTarget';
import {StatusText} from './StatusText';
import {useAnnouncement} from '../../hooks/useAnnouncement';

/** Shows, announces and scrolls to `message`, if there is one. */
export const FieldError = ({message}) => {
  const {tw} = useTheme();
  useAnnouncement(message);

  return message ? (
    <ScrollTarget>
      <StatusText
        role="alert"
        icon="alert-circle"
        color="error"
        text={message}
        style={tw`px-1`}
      />
    </ScrollTarget>
  ) : null;
};
