import {useNavigation} from '@react-navigation/native';
import {useDispatch} from 'react-redux';
import {openPhoneSettings} from '../../redux/thunks/phone';
import {StateMessage} from '../common/StateMessage';

const EXPLANATIONS = {
  requesting: {
    icon: 'bluetooth',
    title: 'Allow Bluetooth',
    message:
      'Duskline uses Bluetooth to find your lights and give them your Wi-Fi.',
  },
  checking: {
    icon: 'bluetooth',
    title: 'Starting Bluetooth…',
    message: 'This takes a moment.',
  },
  off: {
    icon: 'bluetooth-off',
    title: 'Bluetooth is off',
    message:
      'Duskline needs Bluetooth to find your light. Turn it on, and setup continues by itself.',
    settingsPage: 'bluetooth',
  },
  denied: {
    icon: 'bluetooth-off',
    title: 'Bluetooth isn’t allowed',
    message:
      'Duskline needs Bluetooth to find your light. Allow it in Settings, and setup continues by itself.',
    settingsPage: 'app',
  },
  unsupported: {
    icon: 'cellphone-remove',
    title: 'This phone can’t set up lights',
    message:
      'Setting up a light needs Bluetooth Low Energy, which this phone doesn’t have.',
  },
  unresponsive: {
    icon: 'bluetooth-off',
    title: 'Bluetooth isn’t responding',
    message: 'Turn Bluetooth off and on again, and setup continues by itself.',
    settingsPage: 'bluetooth',
  },
};

/** Explains an `access` of `useBluetoothAccess` other than 'ready'. */
export const BluetoothExplanation = ({access}) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {settingsPage, ...explanation} = EXPLANATIONS[access];
  const settingsAction = settingsPage && {
    label: 'Open Settings',
    onPress: () => dispatch(openPhoneSettings(settingsPage)),
  };
  const backAction = {label: 'Go back', onPress: navigation.goBack};
  return (
    <StateMessage
      {...explanation}
      action={access === 'unsupported' ? backAction : settingsAction}
    />
  );
};
