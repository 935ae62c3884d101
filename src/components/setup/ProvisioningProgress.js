import {View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {useSelector} from 'react-redux';
import {JOIN_TIMEOUT_MS} from '../../domain/credentials';
import {useNow} from '../../hooks/useNow';
import {useTheme} from '../../hooks/useTheme';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {Icon} from '../common/Icon';
import {ScrollTarget} from '../common/ScrollTarget';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {LevelBar} from '../control/LevelBar';

const STATES = ['connecting', 'sending', 'joining', 'done'];
const COUNTDOWN_INTERVAL_MS = 1000;

/** The steps of the provisioning attempt in progress. */
export const ProvisioningProgress = ({deviceName}) => {
  const {tw} = useTheme();
  const nowMs = useNow(COUNTDOWN_INTERVAL_MS);
  const {state, ssid, joinDeadlineMs} = useSelector(
    ({provisioning}) => provisioning,
  );
  const activeIndex = STATES.indexOf(state);
  const remainingMs = Math.max(0, joinDeadlineMs - nowMs);
  const steps = [
    {
      todo: `Connect to ${deviceName}`,
      active: `Connecting to ${deviceName}…`,
      done: `Connected to ${deviceName}`,
    },
    {
      todo: 'Send network details',
      active: 'Sending network details…',
      done: 'Network details sent',
    },
    {todo: `Join ${ssid}`, active: `Joining ${ssid}…`, done: `Joined ${ssid}`},
  ];
  useAnnouncement(steps[activeIndex]?.active);

  const renderStep = (step, index) => {
    const isActive = index === activeIndex;
    const isDone = index < activeIndex;
    return (
      <View key={step.todo} style={tw`flex-row items-center gap-3`}>
        {isActive ? (
          <ActivityIndicator aria-label="In progress" size={22} />
        ) : (
          <Icon
            name={isDone ? 'check-circle' : 'circle-outline'}
            size={22}
            color={isDone ? 'statusWifi' : 'outline'}
          />
        )}
        <AppText
          variant={isActive ? 'label' : 'body'}
          color={isActive || isDone ? 'onSurface' : 'onSurfaceVariant'}
          style={tw`flex-1`}>
          {isActive ? step.active : step[isDone ? 'done' : 'todo']}
        </AppText>
      </View>
    );
  };

  return (
    <ScrollTarget>
      <Card style={tw`gap-4 p-4`}>
        {steps.map(renderStep)}
        {state === 'joining' && (
          <View style={tw`flex-row items-center gap-3`}>
            <LevelBar
              level={100 - (remainingMs / JOIN_TIMEOUT_MS) * 100}
              color="primary"
            />
            <AppText variant="caption" color="onSurfaceVariant">
              Up to {Math.ceil(remainingMs / 1000)} s
            </AppText>
          </View>
        )}
      </Card>
    </ScrollTarget>
  );
};
