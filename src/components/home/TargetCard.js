import {memo} from 'react';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import {
  formatConnection,
  formatCount,
  formatLevel,
  MODE_LABELS,
} from '../../domain/format';
import {useServices} from '../../hooks/useServices';
import {useTargetName, useTargetSummary} from '../../hooks/useTarget';
import {useTheme} from '../../hooks/useTheme';
import {setPower} from '../../redux/thunks/commands';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {Gradient} from '../common/Gradient';
import {RoundIcon} from '../common/RoundIcon';
import {ToggleSwitch} from '../common/ToggleSwitch';
import {Touchable} from '../common/Touchable';
import {ConnectionStatus} from '../control/ConnectionStatus';
import {Glow} from '../control/Glow';
import {LevelBar} from '../control/LevelBar';
import {SyncStatus} from '../control/SyncStatus';

const ICONS = {
  light: {
    on: 'lightbulb',
    off: 'lightbulb-outline',
    offline: 'lightbulb-off-outline',
  },
  zone: {
    on: 'lightbulb-group',
    off: 'lightbulb-group-outline',
    offline: 'lightbulb-group-off-outline',
  },
};

const getIconProps = (targetType, {isOn, isReachable}) => {
  const icons = ICONS[targetType];
  return isOn
    ? {
        name: icons.on,
        color: 'onBrightnessFill',
        background: 'brightnessFill',
        hasHalo: true,
      }
    : {
        name: isReachable ? icons.off : icons.offline,
        color: 'onSurfaceVariant',
        background: 'surfaceVariant',
      };
};

const describeMembers = ({isReachable, lightCount, offlineCount}) =>
  isReachable
    ? [
        formatCount(lightCount, 'light'),
        offlineCount > 0 && `${offlineCount} offline`,
      ].filter(Boolean)
    : [];

// It omits the time since last seen, which would make the label change by itself.
const getAccessibleName = (name, summary, details) =>
  [
    name,
    summary.isReachable && (summary.isOn ? `on, ${summary.level}%` : 'off'),
    formatConnection({...summary, offlineLastSeenAt: null}),
    ...details,
    MODE_LABELS[summary.mode],
  ]
    .filter(Boolean)
    .join(', ');

/** The card of a light or a zone. `onOpen` receives `targetType` and `targetId`. */
export const TargetCard = memo(({targetType, targetId, onOpen}) => {
  const {colors, tw} = useTheme();
  const {haptics} = useServices();
  const dispatch = useDispatch();
  const name = useTargetName(targetId);
  const summary = useTargetSummary(targetId);
  const {isOn, isReachable, level} = summary;
  const details = targetType === 'zone' ? describeMembers(summary) : [];
  const textColor = isReachable ? 'onSurface' : 'onSurfaceVariant';

  const changePower = value => {
    dispatch(setPower(targetId, value));
    haptics.triggerTap();
  };

  return (
    <Card isInactive={!isReachable}>
      <Glow level={level} style={tw`-m-px overflow-hidden rounded-2xl`}>
        <Gradient
          colors={[colors.activeGradientStart, colors.activeGradientEnd]}
        />
      </Glow>
      <Touchable
        aria-label={getAccessibleName(name, summary, details)}
        onPress={() => onOpen(targetType, targetId)}
        style={tw`gap-2.5 px-4 py-3.5`}>
        <View style={tw`flex-row items-center gap-3 pr-14`}>
          <RoundIcon {...getIconProps(targetType, summary)} />
          <View style={tw`flex-1`}>
            <AppText variant="cardTitle" color={textColor} numberOfLines={2}>
              {name}
            </AppText>
            <ConnectionStatus summary={summary} details={details} />
          </View>
        </View>
        <View style={tw`flex-row items-center gap-3`}>
          <AppText
            variant="label"
            color={textColor}
            style={tw`min-w-11 text-center`}>
            {formatLevel(level)}
          </AppText>
          <LevelBar level={level} />
          <View style={tw`rounded-full bg-track px-2.5 py-0.5`}>
            <AppText variant="small">{MODE_LABELS[summary.mode]}</AppText>
          </View>
        </View>
      </Touchable>
      <View style={tw`absolute right-2 top-3`}>
        <ToggleSwitch
          label={`${name} power`}
          isOn={isOn}
          isDisabled={!isReachable}
          onChange={changePower}
        />
      </View>
      {summary.syncState !== 'synced' && (
        <SyncStatus targetId={targetId} style={tw`px-4 pb-3`} />
      )}
    </Card>
  );
});
