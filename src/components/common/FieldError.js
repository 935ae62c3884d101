import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {StatusText} from './StatusText';

/** Shows and announces `message`, if there is one. */
export const FieldError = ({message}) => {
  const {tw} = useTheme();
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return message ? (
    <StatusText
      role="alert"
      icon="alert-circle"
      color="error"
      text={message}
      style={tw`px-1`}
    />
  ) : null;
};
