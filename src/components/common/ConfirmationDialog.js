import {useEffect} from 'react';
import {Keyboard, ScrollView} from 'react-native';
import {Dialog, Portal} from 'react-native-paper';
import {useTheme} from '../../hooks/useTheme';
import {AppButton} from './AppButton';
import {AppText} from './AppText';
import {useModalLayer} from './useModalLayer';

export const ConfirmationDialog = ({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = true,
  isBusy = false,
  onConfirm,
  onCancel,
}) => {
  const {tw} = useTheme();
  useModalLayer(isVisible);

  useEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
    }
  }, [isVisible]);

  return isVisible ? (
    <Portal>
      <Dialog
        visible
        dismissable={!isBusy}
        onDismiss={onCancel}
        style={tw`max-h-[90%] rounded-3xl`}>
        <ScrollView contentContainerStyle={tw`gap-3 px-6 pb-3`}>
          <AppText role="heading" variant="header">
            {title}
          </AppText>
          <AppText color="onSurfaceVariant">{message}</AppText>
        </ScrollView>
        <Dialog.Actions style={tw`flex-wrap px-4 pb-3`}>
          <AppButton
            variant="text"
            label={cancelLabel}
            isDisabled={isBusy}
            onPress={onCancel}
          />
          <AppButton
            variant="text"
            label={confirmLabel}
            isDestructive={isDestructive}
            isBusy={isBusy}
            onPress={onConfirm}
          />
        </Dialog.Actions>
      </Dialog>
    </Portal>
  ) : null;
};
