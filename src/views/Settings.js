import {Fragment, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {AppButton} from '../components/common/AppButton';
import {Card} from '../components/common/Card';
import {ConfirmationDialog} from '../components/common/ConfirmationDialog';
import {Divider} from '../components/common/Divider';
import {Hint} from '../components/common/Hint';
import {LinkRow} from '../components/common/LinkRow';
import {ListRow} from '../components/common/ListRow';
import {RoundIcon} from '../components/common/RoundIcon';
import {Screen} from '../components/common/Screen';
import {SectionTitle} from '../components/common/SectionTitle';
import {showToast} from '../components/common/showToast';
import {useServices} from '../hooks/useServices';
import {selectHasLights} from '../redux/selectors';
import {clearAllData} from '../redux/thunks/lights';
import {openPhoneSettings} from '../redux/thunks/phone';

const PERMISSIONS = [
  {
    icon: 'bluetooth',
    title: 'Bluetooth',
    subtitle: 'Finds new lights, and controls nearby ones without Wi-Fi.',
  },
  {
    icon: 'wifi',
    title: 'Local network',
    subtitle: 'Talks to your lights over your home Wi-Fi.',
  },
  {
    icon: 'map-marker-outline',
    title: 'Location',
    subtitle:
      'Only reads your Wi-Fi name during setup. Never tracked or saved.',
  },
];

export const Settings = ({navigation}) => {
  const dispatch = useDispatch();
  const {device} = useServices();
  const hasLights = useSelector(selectHasLights);
  const [isAsking, setIsAsking] = useState(false);

  const confirmClear = () => {
    setIsAsking(false);
    if (!dispatch(clearAllData())) {
      showToast('All data cleared.');
      navigation.popToTop();
    }
  };

  return (
    <Screen title="Settings">
      {hasLights && (
        <Card>
          <LinkRow
            icon="router-wireless"
            title="Change Wi-Fi for all lights"
            subtitle="For a new router or password."
            onPress={() => navigation.navigate('changeWifi')}
          />
        </Card>
      )}
      <SectionTitle
        title="Permissions"
        action={
          <AppButton
            variant="text"
            label="Phone settings"
            onPress={() => dispatch(openPhoneSettings('app'))}
          />
        }
      />
      <Card>
        {PERMISSIONS.map((permission, index) => (
          <Fragment key={permission.title}>
            {index > 0 && <Divider />}
            <ListRow {...permission} />
          </Fragment>
        ))}
      </Card>
      <SectionTitle title="Your data" />
      <Card>
        <ListRow
          leading={
            <RoundIcon
              name="trash-can-outline"
              color="error"
              background="errorContainer"
            />
          }
          title="Clear all data"
          titleColor="error"
          subtitle="Deletes everything Duskline has saved."
          onPress={() => setIsAsking(true)}
        />
      </Card>
      <Hint>
        There’s no account and no server. Everything stays on this phone and
        your lights.
      </Hint>
      <SectionTitle title="About" />
      <Card>
        <ListRow
          icon="ceiling-light"
          title="Duskline"
          subtitle={`Version ${device.getAppVersion()}`}
        />
      </Card>
      <ConfirmationDialog
        isVisible={isAsking}
        title="Clear all data?"
        message="This deletes every light, zone, schedule and scene from this phone, and can’t be undone. The lights keep their Wi-Fi and their current schedules."
        confirmLabel="Clear"
        onConfirm={confirmClear}
        onCancel={() => setIsAsking(false)}
      />
    </Screen>
  );
};
