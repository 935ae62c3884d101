import {AppButton} from '../components/common/AppButton';
import {NameField} from '../components/common/NameField';
import {Screen} from '../components/common/Screen';
import {UnsavedChangesDialog} from '../components/common/UnsavedChangesDialog';
import {useEditForm} from '../hooks/useEditForm';
import {useTargetName} from '../hooks/useTarget';
import {renameLight} from '../redux/thunks/lights';

export const RenameLight = ({route}) => {
  const {targetId} = route.params;
  const form = useEditForm({name: useTargetName(targetId)});
  const saveName = () =>
    form.submitEdit(renameLight(targetId, form.values.name));

  return (
    <Screen
      title="Rename light"
      footer={<AppButton label="Save" onPress={saveName} />}>
      <NameField
        form={form}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={saveName}
      />
      <UnsavedChangesDialog guard={form.guard} />
    </Screen>
  );
};
