import {useSelector} from 'react-redux';
import {AppButton} from '../components/common/AppButton';
import {Introduction} from '../components/common/Introduction';
import {Screen} from '../components/common/Screen';
import {StateMessage} from '../components/common/StateMessage';
import {BluetoothExplanation} from '../components/setup/BluetoothExplanation';
import {DeviceCard} from '../components/setup/DeviceCard';
import {ScanBeacon} from '../components/setup/ScanBeacon';
import {SetupSteps} from '../components/setup/SetupSteps';
import {useBluetoothAccess} from '../hooks/useBluetoothAccess';
import {useLightScan} from '../hooks/useLightScan';
import {selectLightByDeviceId} from '../redux/selectors';

const INTRODUCTIONS = {
  scanning: {
    title: 'Looking for lights…',
    message: 'Keep your phone close to the light.',
  },
  found: {
    title: 'Choose your light',
    message: 'The closest one is listed first.',
  },
  noneNew: {
    title: 'No new lights found',
    message: 'Power-cycle the light and try again.',
  },
};

export const Scan = ({navigation}) => {
  const bluetooth = useBluetoothAccess();
  const {devices, phase, restartScan, setTouching} = useLightScan(
    bluetooth.isReady,
  );
  const hasNewDevice = useSelector(state =>
    devices.some(({deviceId}) => !selectLightByDeviceId(state, deviceId)),
  );
  const isScanning = phase === 'scanning';
  const hasResults =
    bluetooth.isReady && phase === 'done' && devices.length > 0;
  const retryAction = {label: 'Retry', onPress: restartScan};

  const renderContent = () => {
    if (!bluetooth.isReady) {
      return <BluetoothExplanation access={bluetooth.access} />;
    }
    if (phase === 'failed') {
      return (
        <StateMessage
          icon="bluetooth-off"
          title="The search didn’t work"
          message="Your phone couldn’t search for Bluetooth devices. Wait a few seconds and try again."
          action={retryAction}
        />
      );
    }
    if (!isScanning && !hasResults) {
      return (
        <StateMessage
          icon="lightbulb-question-outline"
          title="Nothing nearby"
          message="No lights found. Power-cycle the light and try again."
          action={retryAction}
        />
      );
    }
    const result = hasNewDevice ? 'found' : 'noneNew';
    return (
      <>
        <ScanBeacon isScanning={isScanning} />
        <Introduction
          {...INTRODUCTIONS[isScanning ? 'scanning' : result]}
          isCentered
        />
        {devices.map(device => (
          <DeviceCard
            key={device.deviceId}
            device={device}
            onSelect={params => navigation.navigate('wifiSetup', params)}
            onTouchChange={setTouching}
          />
        ))}
      </>
    );
  };

  return (
    <Screen
      title="Add light"
      footer={
        hasResults && (
          <AppButton
            variant="tonal"
            label="Search again"
            onPress={restartScan}
          />
        )
      }>
      <SetupSteps stepIndex={0} />
      {renderContent()}
    </Screen>
  );
};
