import {ErrorScreen} from '../components/common/ErrorScreen';

export const StorageError = ({onRetry}) => (
  <ErrorScreen
    title="Couldn’t open your lights"
    message="Nothing was deleted. Check that your phone has free space and that Duskline is up to date."
    action={{label: 'Retry', onPress: onRetry}}
  />
);
