import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {Menu} from 'react-native-paper';
import {useDispatch} from 'react-redux';
import {useTheme} from '../../hooks/useTheme';
import {identifyLight} from '../../redux/thunks/identify';
import {resendSettings} from '../../redux/thunks/sync';
import {IconButton} from '../common/IconButton';
import {showToast} from '../common/showToast';

export const LightMenu = ({light, isOffline, onRemove}) => {
  const {tw} = useTheme();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

  const openScreen = name => navigation.navigate(name, {targetId: light.id});

  const sendSettings = () => {
    if (!dispatch(resendSettings(light.id))) {
      showToast(
        isOffline
          ? `${light.name} gets its settings when it’s back.`
          : `Sending schedules and auto mode to ${light.name}.`,
      );
    }
  };

  const items = [
    {
      title: 'Rename',
      icon: 'pencil-outline',
      onSelect: () => openScreen('renameLight'),
    },
    {
      title: 'Move to zone',
      icon: 'lightbulb-group-outline',
      onSelect: () => openScreen('moveLight'),
    },
    {
      title: 'Identify',
      icon: 'flare',
      isDisabled: isOffline,
      onSelect: () => dispatch(identifyLight(light)),
    },
    {
      title: 'Re-provision Wi-Fi',
      icon: 'wifi-cog',
      onSelect: () => openScreen('wifiSetup'),
    },
    {title: 'Send settings again', icon: 'sync', onSelect: sendSettings},
    {title: 'Remove light', icon: 'trash-can-outline', onSelect: onRemove},
  ];

  return (
    <Menu
      visible={isOpen}
      onDismiss={() => setIsOpen(false)}
      anchorPosition="bottom"
      contentStyle={tw`rounded-xl`}
      anchor={
        <IconButton
          icon="dots-vertical"
          label="More options"
          color="onHeader"
          onPress={() => setIsOpen(true)}
        />
      }>
      {items.map(({title, icon, isDisabled, onSelect}) => (
        <Menu.Item
          key={title}
          title={title}
          accessibilityLabel={title}
          leadingIcon={icon}
          disabled={isDisabled}
          onPress={() => {
            setIsOpen(false);
            onSelect();
          }}
        />
      ))}
    </Menu>
  );
};
