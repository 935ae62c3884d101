import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {View} from 'react-native';
import {Menu} from 'react-native-paper';
import {useDispatch} from 'react-redux';
import {useTheme} from '../../hooks/useTheme';
import {identifyLight} from '../../redux/thunks/identify';
import {resendSettings} from '../../redux/thunks/sync';
import {Icon} from '../common/Icon';
import {IconButton} from '../common/IconButton';
import {showToast} from '../common/showToast';
import {useModalLayer} from '../../hooks/useModalLayer';

const renderDestructiveIcon = name => () => <Icon name={name} color="error" />;

export const LightMenu = ({light, isOffline, onRemove}) => {
  const {colors, tw} = useTheme();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = () => setIsOpen(false);
  useModalLayer(isOpen);
  // Paper's menu lets Android's Back event through to the navigator.
  usePreventRemove(isOpen, closeMenu);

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
    {
      title: 'Remove light',
      icon: 'trash-can-outline',
      isDestructive: true,
      onSelect: onRemove,
    },
  ];

  const renderItem = ({title, icon, isDestructive, isDisabled, onSelect}) => (
    <Menu.Item
      key={title}
      title={title}
      accessibilityLabel={title}
      leadingIcon={isDestructive ? renderDestructiveIcon(icon) : icon}
      titleStyle={isDestructive && {color: colors.error}}
      containerStyle={tw`items-center`}
      disabled={isDisabled}
      onPress={() => {
        closeMenu();
        onSelect();
      }}
    />
  );

  // A closed Menu runs a hide animation when it mounts, and stays hidden if it is
  // opened before that ends. It is therefore mounted only while open.
  return (
    <View>
      <IconButton
        icon="dots-vertical"
        label="More options"
        color="onHeader"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Menu
          visible
          onDismiss={closeMenu}
          contentStyle={tw`rounded-xl border border-outlineVariant`}
          anchor={<View style={tw`h-px`} />}>
          <View role="menu">{items.map(renderItem)}</View>
        </Menu>
      )}
    </View>
  );
};
