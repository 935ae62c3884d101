import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {removeLight} from '../../redux/thunks/lights';
import {ConfirmationDialog} from '../common/ConfirmationDialog';
import {showToast} from '../common/showToast';

export const RemoveLightDialog = ({light, isOffline, isVisible, onClose}) => {
  const dispatch = useDispatch();
  const [isRemoving, setIsRemoving] = useState(false);

  const confirmRemoval = async () => {
    setIsRemoving(true);
    const {error, isForgotten} = await dispatch(removeLight(light.id));
    setIsRemoving(false);
    onClose();
    if (!error) {
      showToast(
        isForgotten
          ? `${light.name} removed.`
          : `${light.name} removed. It couldn’t be reached, so it keeps its current schedules.`,
      );
    }
  };

  return (
    <ConfirmationDialog
      isVisible={isVisible}
      title={`Remove “${light.name}”?`}
      message={
        isOffline
          ? 'It’s offline, so it’s only removed from this phone. The light keeps its Wi-Fi and its current schedules.'
          : 'The light forgets its Wi-Fi, schedules and auto mode. You can add it again later.'
      }
      confirmLabel="Remove"
      isBusy={isRemoving}
      onConfirm={confirmRemoval}
      onCancel={onClose}
    />
  );
};
