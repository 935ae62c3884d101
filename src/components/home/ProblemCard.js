import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {formatNames} from '../../domain/format';
import {useTheme} from '../../hooks/useTheme';
import {openPhoneSettings} from '../../redux/thunks/phone';
import {refreshLights} from '../../redux/thunks/reports';
import {resendSettings, retrySync} from '../../redux/thunks/sync';
import {AppButton} from '../common/AppButton';
import {Card} from '../common/Card';
import {ListRow} from '../common/ListRow';
import {PROBLEM_TEXTS} from './problemTexts';

const REPAIRS = {
  poll: {
    label: 'Retry',
    runRepair: ({dispatch, lightIds}) => dispatch(refreshLights(lightIds)),
  },
  sync: {
    label: 'Retry',
    runRepair: ({dispatch, lightIds}) => dispatch(retrySync(lightIds)),
  },
  resend: {
    label: 'Send settings again',
    runRepair: ({dispatch, lightIds}) => dispatch(resendSettings(lightIds[0])),
  },
  provision: {
    label: 'Re-provision Wi-Fi',
    runRepair: ({navigation, lightIds}) =>
      navigation.navigate('wifiSetup', {targetId: lightIds[0]}),
  },
  provisionSeveral: {
    label: 'Re-provision Wi-Fi',
    runRepair: ({navigation, lightIds}) =>
      navigation.navigate('changeWifi', {lightIds}),
  },
  provisionAll: {
    label: 'Change Wi-Fi for all lights',
    runRepair: ({navigation}) => navigation.navigate('changeWifi'),
  },
  appSettings: {
    label: 'Open Settings',
    runRepair: ({dispatch}) => dispatch(openPhoneSettings('app')),
  },
  bluetoothSettings: {
    label: 'Open Settings',
    runRepair: ({dispatch}) => dispatch(openPhoneSettings('bluetooth')),
  },
};

export const ProblemCard = ({problem: {cause, lightIds}}) => {
  const {tw} = useTheme();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [isRepairing, setIsRepairing] = useState(false);
  const names = useSelector(state =>
    formatNames(lightIds.map(id => state.saved.lights[id])),
  );
  const {icon, title, message, repair} = PROBLEM_TEXTS[cause](names);
  const {label, runRepair} = REPAIRS[repair];

  const startRepair = async () => {
    setIsRepairing(true);
    await runRepair({dispatch, navigation, lightIds});
    setIsRepairing(false);
  };

  return (
    <Card>
      <ListRow icon={icon} title={title} subtitle={message} />
      <View style={tw`px-4 pb-4`}>
        <AppButton
          variant="tonal"
          label={label}
          accessibleName={`${label}: ${title}`}
          isBusy={isRepairing}
          onPress={startRepair}
        />
      </View>
    </Card>
  );
};
