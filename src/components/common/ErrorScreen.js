import {Screen} from './Screen';
import {StateMessage} from './StateMessage';

export const ErrorScreen = ({
  title = 'Something went wrong',
  message = 'This screen couldn’t be shown. Your lights and settings are safe.',
  action,
}) => (
  <Screen title="Duskline" isRoot>
    <StateMessage
      icon="alert-circle-outline"
      title={title}
      message={message}
      action={action}
    />
  </Screen>
);
