import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {useSelector} from 'react-redux';
import {selectTarget} from '../../redux/selectors';
import {ErrorScreen} from './ErrorScreen';
import {Screen} from './Screen';

/**
 * Wraps every route. It contains a render error, and closes a route whose
 * `targetId` parameter names a light or zone that has been removed.
 */
export const ScreenBoundary = ({route, navigation, children}) => {
  const targetId = route.params?.targetId;
  const isFocused = useIsFocused();
  const isTargetRemoved = useSelector(
    state => targetId !== undefined && !selectTarget(state, targetId),
  );

  useEffect(() => {
    if (isTargetRemoved && isFocused) {
      navigation.goBack();
    }
  }, [isTargetRemoved, isFocused, navigation]);

  const renderFallback = ({resetErrorBoundary}) => (
    <ErrorScreen
      action={
        route.name === 'home'
          ? {label: 'Retry', onPress: resetErrorBoundary}
          : {label: 'Back to Lights', onPress: navigation.popToTop}
      }
    />
  );

  return isTargetRemoved ? (
    <Screen />
  ) : (
    <ErrorBoundary fallbackRender={renderFallback}>{children}</ErrorBoundary>
  );
};
