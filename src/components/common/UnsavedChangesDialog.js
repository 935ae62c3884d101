import {ConfirmationDialog} from './ConfirmationDialog';

/** `guard` is the result of `useLeaveGuard`. Other props replace the wording. */
export const UnsavedChangesDialog = ({guard, ...wording}) => (
  <ConfirmationDialog
    isVisible={guard.isAsking}
    title="Discard changes?"
    message="What you changed here hasn’t been saved."
    confirmLabel="Discard"
    cancelLabel="Keep editing"
    onConfirm={guard.confirmLeave}
    onCancel={guard.cancelLeave}
    {...wording}
  />
);
