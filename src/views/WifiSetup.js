import {useState} from 'react';
import {Keyboard} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {AppButton} from '../components/common/AppButton';
import {Banner} from '../components/common/Banner';
import {Introduction} from '../components/common/Introduction';
import {Screen} from '../components/common/Screen';
import {showToast} from '../components/common/showToast';
import {UnsavedChangesDialog} from '../components/common/UnsavedChangesDialog';
import {BluetoothExplanation} from '../components/setup/BluetoothExplanation';
import {ProvisioningProgress} from '../components/setup/ProvisioningProgress';
import {describeProvisioningFailure} from '../components/setup/provisioningTexts';
import {SetupSteps} from '../components/setup/SetupSteps';
import {WifiFields} from '../components/setup/WifiFields';
import {useAbortSignal} from '../hooks/useAbortSignal';
import {useBluetoothAccess} from '../hooks/useBluetoothAccess';
import {useDoubleTapGuard} from '../hooks/useDoubleTapGuard';
import {useLeaveGuard} from '../hooks/useLeaveGuard';
import {useServices} from '../hooks/useServices';
import {useWifiCredentials} from '../hooks/useWifiCredentials';
import {provisionLight} from '../redux/thunks/provisioning';

/** Parameters: {deviceId, deviceName} for a new light, {targetId} for a saved one. */
export const WifiSetup = ({navigation, route: {params}}) => {
  const dispatch = useDispatch();
  const {haptics} = useServices();
  const savedLight = useSelector(state => state.saved.lights[params.targetId]);
  const deviceId = savedLight?.deviceId ?? params.deviceId;
  const deviceName = savedLight?.name ?? params.deviceName;
  const bluetooth = useBluetoothAccess();
  const credentials = useWifiCredentials(bluetooth.isReady);
  const {abortOperation, createSignal} = useAbortSignal();
  const ignoreDoubleTap = useDoubleTapGuard();
  const [isSending, setIsSending] = useState(false);
  const [failure, setFailure] = useState(null);
  const [sentPassword, setSentPassword] = useState('');
  const {ssid, password} = credentials.values;
  const guard = useLeaveGuard(password !== '' && password !== sentPassword);

  const finishSetup = ipAddress => {
    haptics.triggerTap();
    if (savedLight) {
      showToast(`${deviceName} joined ${ssid}.`);
      navigation.goBack();
      return;
    }
    // The light has joined, so Back from Name leads to Home.
    const [homeRoute] = navigation.getState().routes;
    const nameRoute = {
      name: 'nameLight',
      params: {deviceId, deviceName, ipAddress, ssid},
    };
    navigation.reset({index: 1, routes: [homeRoute, nameRoute]});
  };

  const sendCredentials = async () => {
    if (isSending || !credentials.validateValues()) {
      return;
    }
    Keyboard.dismiss();
    const signal = createSignal();
    const provisioning = dispatch(
      provisionLight({deviceId, ssid, password, signal}),
    );
    setIsSending(true);
    setFailure(null);
    setSentPassword(password);
    const {ipAddress, errorReason} = await provisioning;
    if (signal.aborted) {
      return;
    }
    if (errorReason) {
      setFailure(describeProvisioningFailure(errorReason));
      setIsSending(false);
    } else {
      guard.leaveScreen(() => finishSetup(ipAddress));
    }
  };

  const cancelSending = () => {
    abortOperation();
    setIsSending(false);
  };

  const footer = isSending ? (
    <AppButton
      variant="tonal"
      label="Cancel"
      onPress={ignoreDoubleTap(cancelSending)}
    />
  ) : (
    <AppButton
      label={failure ? 'Retry' : 'Send'}
      onPress={ignoreDoubleTap(sendCredentials)}
    />
  );

  return (
    <Screen
      title={savedLight ? 'Re-provision Wi-Fi' : 'Add light'}
      subtitle={savedLight?.name}
      footer={bluetooth.isReady && footer}>
      {!savedLight && <SetupSteps stepIndex={1} />}
      {bluetooth.isReady ? (
        <>
          <Introduction
            title="Connect to Wi-Fi"
            message="This light works on 2.4 GHz networks only. The password goes to the light and is never saved."
          />
          {failure && <Banner isError icon="alert-circle" {...failure} />}
          <WifiFields
            credentials={credentials}
            isEditable={!isSending}
            onSubmit={sendCredentials}
          />
          {isSending && <ProvisioningProgress deviceName={deviceName} />}
        </>
      ) : (
        <BluetoothExplanation access={bluetooth.access} />
      )}
      <UnsavedChangesDialog
        guard={guard}
        message="The password you typed hasn’t been sent."
      />
    </Screen>
  );
};
