import {Keyboard} from 'react-native';
import {useSelector} from 'react-redux';
import {AppButton} from '../components/common/AppButton';
import {Banner} from '../components/common/Banner';
import {Introduction} from '../components/common/Introduction';
import {Screen} from '../components/common/Screen';
import {SectionTitle} from '../components/common/SectionTitle';
import {UnsavedChangesDialog} from '../components/common/UnsavedChangesDialog';
import {BatchLightCard} from '../components/setup/BatchLightCard';
import {BluetoothExplanation} from '../components/setup/BluetoothExplanation';
import {describeProvisioningFailure} from '../components/setup/provisioningTexts';
import {WifiFields} from '../components/setup/WifiFields';
import {formatCount} from '../domain/format';
import {useBatchProvisioning} from '../hooks/useBatchProvisioning';
import {useBluetoothAccess} from '../hooks/useBluetoothAccess';
import {useDoubleTapGuard} from '../hooks/useDoubleTapGuard';
import {useLeaveGuard} from '../hooks/useLeaveGuard';
import {useWifiCredentials} from '../hooks/useWifiCredentials';
import {selectLights} from '../redux/selectors';

const TITLE = 'Change Wi-Fi';

/** Returns the `errorReason` that points to the entered credentials, or null. */
const findCredentialsError = results => {
  const errorReasons = results.map(result => result.errorReason);
  if (errorReasons.includes('auth')) {
    return 'auth';
  }
  const hasJoinedLight = errorReasons.includes(undefined);
  return errorReasons.includes('not_found') && !hasJoinedLight
    ? 'not_found'
    : null;
};

/** Parameters: {lightIds} to preselect only those lights. */
export const ChangeWifi = ({route}) => {
  const lights = useSelector(selectLights);
  const bluetooth = useBluetoothAccess();
  const credentials = useWifiCredentials(bluetooth.isReady);
  const batch = useBatchProvisioning(lights, route.params?.lightIds);
  const {isSending, selectedIds} = batch;
  const results = Object.values(batch.results);
  const joinedCount = results.filter(result => !result.errorReason).length;
  const credentialsError = isSending ? null : findCredentialsError(results);
  const hasFailure = selectedIds.some(id => batch.results[id]?.errorReason);
  const ignoreDoubleTap = useDoubleTapGuard();
  const guard = useLeaveGuard(
    isSending || (credentials.values.password !== '' && selectedIds.length > 0),
  );

  const sendCredentials = () => {
    if (!isSending && selectedIds.length > 0 && credentials.validateValues()) {
      Keyboard.dismiss();
      batch.startSending(credentials.values);
    }
  };

  const renderFooter = () => {
    if (isSending) {
      return (
        <AppButton
          variant="tonal"
          label="Cancel"
          onPress={ignoreDoubleTap(batch.cancelSending)}
        />
      );
    }
    if (selectedIds.length === 0 && joinedCount > 0) {
      return <AppButton label="Done" onPress={guard.leaveScreen} />;
    }
    return (
      <AppButton
        label={`${hasFailure ? 'Retry' : 'Send to'} ${formatCount(selectedIds.length, 'light')}`}
        isDisabled={selectedIds.length === 0}
        onPress={ignoreDoubleTap(sendCredentials)}
      />
    );
  };

  const leaveDialog = (
    <UnsavedChangesDialog
      guard={guard}
      title="Leave Change Wi-Fi?"
      message={`${formatCount(selectedIds.length, 'light')} won’t get the new network, and the password isn’t kept.`}
      confirmLabel="Leave"
      cancelLabel="Stay"
    />
  );

  if (!bluetooth.isReady) {
    return (
      <Screen title={TITLE}>
        <BluetoothExplanation access={bluetooth.access} />
        {leaveDialog}
      </Screen>
    );
  }

  return (
    <Screen
      title={TITLE}
      subtitle={
        results.length > 0
          ? `${joinedCount} of ${joinedCount + selectedIds.length} joined`
          : undefined
      }
      list={{
        data: lights,
        renderItem: ({item}) => <BatchLightCard light={item} batch={batch} />,
      }}
      footer={renderFooter()}>
      <Introduction
        title="Your new network"
        message="Lights work on 2.4 GHz networks only. Each one gets the details over Bluetooth, so stay close and keep this screen on. Names, zones and schedules are kept."
      />
      {credentialsError && (
        <Banner
          isError
          icon="alert-circle"
          {...describeProvisioningFailure(credentialsError)}
        />
      )}
      <WifiFields
        credentials={credentials}
        isEditable={!isSending}
        onSubmit={sendCredentials}
      />
      <SectionTitle
        title="Lights"
        action={
          <AppButton
            variant="text"
            label={selectedIds.length > 0 ? 'Select none' : 'Select all'}
            isDisabled={isSending || joinedCount === lights.length}
            onPress={batch.toggleAllLights}
          />
        }
      />
      {leaveDialog}
    </Screen>
  );
};
