import isEqual from 'lodash/isEqual';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {formatNames} from '../../domain/format';
import {isOffline} from '../../domain/summaries';
import {useTheme} from '../../hooks/useTheme';
import {selectUnsyncedLights} from '../../redux/selectors';
import {retrySync} from '../../redux/thunks/sync';
import {AppButton} from '../common/AppButton';
import {StatusText} from '../common/StatusText';

const describePending = lights => {
  const offlineLights = lights.filter(isOffline);
  if (offlineLights.length === 0) {
    return `Pending · Sending to ${formatNames(lights)}`;
  }
  const verb = offlineLights.length === 1 ? 'is' : 'are';
  return `Pending · ${formatNames(offlineLights)} ${verb} offline`;
};

/**
 * Names the target's lights that do not hold an `entry`, a `resource`, or all of
 * their settings. While they all do, it shows `syncedText` or nothing.
 */
export const SyncStatus = ({targetId, entry, resource, syncedText, style}) => {
  const {tw} = useTheme();
  const dispatch = useDispatch();
  const lights = useSelector(
    state => selectUnsyncedLights(state, targetId, {entry, resource}),
    isEqual,
  );
  const failedLights = lights.filter(light => light.syncState === 'failed');

  if (failedLights.length > 0) {
    return (
      <View style={[tw`flex-row flex-wrap items-center justify-end`, style]}>
        <StatusText
          icon="alert-circle"
          color="error"
          text={`Failed · ${formatNames(failedLights)} didn’t accept the change`}
          style={tw`min-w-[66%] flex-1`}
        />
        <AppButton
          variant="text"
          label="Retry"
          onPress={() => dispatch(retrySync(failedLights.map(({id}) => id)))}
        />
      </View>
    );
  }
  if (lights.length > 0) {
    return (
      <StatusText
        icon="clock-outline"
        color="warning"
        text={describePending(lights)}
        style={style}
      />
    );
  }
  return syncedText ? (
    <StatusText
      icon="check"
      color="onSurfaceVariant"
      variant="caption"
      text={syncedText}
      style={style}
    />
  ) : null;
};
