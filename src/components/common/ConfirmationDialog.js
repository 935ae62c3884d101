import {useEffect} from 'react';
import {Keyboard} from 'react-native';
import {AppButton} from './AppButton';
import {AppDialog} from './AppDialog';
import {AppText} from './AppText';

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
  useEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
    }
  }, [isVisible]);

  const actions = (
    <>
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
    </>
  );

  return isVisible ? (
    <AppDialog
      title={title}
      actions={actions}
      isDismissable={!isBusy}
      onDismiss={onCancel}>
      <AppText color="onSurfaceVariant">{message}</AppText>
    </AppDialog>
  ) : null;
};
