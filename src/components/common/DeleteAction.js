import {useState} from 'react';
import {ConfirmationDialog} from './ConfirmationDialog';
import {IconButton} from './IconButton';

/** A header button that deletes the record `name` after a confirmation. */
export const DeleteAction = ({label, name, consequence, onDelete}) => {
  const [isAsking, setIsAsking] = useState(false);
  const confirmDeletion = () => {
    setIsAsking(false);
    onDelete();
  };
  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={label}
        color="onHeader"
        onPress={() => setIsAsking(true)}
      />
      <ConfirmationDialog
        isVisible={isAsking}
        title={`Delete “${name}”?`}
        message={consequence}
        confirmLabel="Delete"
        onConfirm={confirmDeletion}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
};
