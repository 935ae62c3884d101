import {useSelector} from 'react-redux';
import {AppButton} from '../components/common/AppButton';
import {Card} from '../components/common/Card';
import {ChoiceRow} from '../components/common/ChoiceRow';
import {Introduction} from '../components/common/Introduction';
import {ListRow} from '../components/common/ListRow';
import {NameField} from '../components/common/NameField';
import {Screen} from '../components/common/Screen';
import {SectionTitle} from '../components/common/SectionTitle';
import {UnsavedChangesDialog} from '../components/common/UnsavedChangesDialog';
import {IdentifyButton} from '../components/control/IdentifyButton';
import {SetupSteps} from '../components/setup/SetupSteps';
import {ZoneOptions} from '../components/setup/ZoneOptions';
import {suggestLightName} from '../domain/names';
import {useEditForm} from '../hooks/useEditForm';
import {selectLights} from '../redux/selectors';
import {addLight} from '../redux/thunks/lights';

export const NameLight = ({route}) => {
  const {deviceId, deviceName, ipAddress, ssid} = route.params;
  const lights = useSelector(selectLights);
  const form = useEditForm(
    () => ({
      name: suggestLightName(lights),
      zoneId: null,
      isNewZone: false,
      newZoneName: '',
    }),
    {isAlwaysGuarded: true},
  );
  const {name, zoneId, isNewZone, newZoneName} = form.values;

  const saveLight = () =>
    form.submitEdit(
      addLight({
        deviceId,
        ipAddress,
        ssid,
        name,
        ...(isNewZone ? {newZoneName} : {zoneId}),
      }),
    );

  return (
    <Screen
      title="Add light"
      footer={<AppButton label="Save" onPress={saveLight} />}>
      <SetupSteps stepIndex={2} />
      <Introduction
        title="Name your light"
        message={`It’s on ${ssid} and ready to use.`}
      />
      <NameField form={form} selectTextOnFocus />
      <Card>
        <ListRow
          icon="flare"
          title={deviceName}
          subtitle="Blink it to see which one it is."
          control={
            <IdentifyButton light={{deviceId, ipAddress, name: deviceName}} />
          }
        />
      </Card>
      <SectionTitle title="Zone (optional)" />
      <ZoneOptions
        zoneId={isNewZone ? undefined : zoneId}
        onChange={id => form.updateValues({zoneId: id, isNewZone: false})}>
        <ChoiceRow
          role="radio"
          title="New zone"
          isChecked={isNewZone}
          onPress={() => form.updateValues({isNewZone: true})}
        />
      </ZoneOptions>
      {isNewZone && (
        <NameField
          form={form}
          field="newZoneName"
          label="Zone name"
          autoFocus
        />
      )}
      <UnsavedChangesDialog
        guard={form.guard}
        title="Leave without saving?"
        message={`${deviceName} has joined your Wi-Fi, but it won’t appear in Duskline until you save it.`}
        confirmLabel="Leave"
      />
    </Screen>
  );
};
