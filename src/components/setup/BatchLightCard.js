import {ActivityIndicator} from 'react-native-paper';
import {useSelector} from 'react-redux';
import {Card} from '../common/Card';
import {ChoiceRow} from '../common/ChoiceRow';
import {Icon} from '../common/Icon';
import {ScrollTarget} from '../common/ScrollTarget';
import {describeProvisioningFailure} from './provisioningTexts';

const PROGRESS_LABELS = {
  connecting: 'Connecting…',
  sending: 'Sending network details…',
  joining: 'Joining…',
};

const getResultProps = ({ssid, errorReason}) =>
  errorReason
    ? {
        subtitle: describeProvisioningFailure(errorReason).title,
        subtitleColor: 'error',
        trailing: <Icon name="alert-circle" color="error" />,
      }
    : {
        subtitle: `Joined ${ssid}`,
        subtitleColor: 'statusWifi',
        trailing: <Icon name="check-circle" color="statusWifi" />,
      };

/** One light of Change Wi-Fi. `batch` is the result of `useBatchProvisioning`. */
export const BatchLightCard = ({light, batch}) => {
  const isSelected = batch.selectedIds.includes(light.id);
  const result = batch.results[light.id];
  const progressLabel = useSelector(({provisioning}) =>
    provisioning?.deviceId === light.deviceId
      ? PROGRESS_LABELS[provisioning.state]
      : undefined,
  );

  const getStatusProps = () => {
    if (result) {
      return getResultProps(result);
    }
    if (!batch.isSending || !isSelected) {
      return {subtitle: light.ssid && `Set to ${light.ssid}`};
    }
    return progressLabel
      ? {
          subtitle: progressLabel,
          trailing: <ActivityIndicator aria-hidden size={22} />,
        }
      : {subtitle: 'Waiting'};
  };

  return (
    <ScrollTarget isActive={progressLabel !== undefined}>
      <Card>
        <ChoiceRow
          title={light.name}
          isChecked={isSelected}
          isDisabled={batch.isSending}
          onPress={() => batch.toggleLight(light.id)}
          {...getStatusProps()}
        />
      </Card>
    </ScrollTarget>
  );
};
