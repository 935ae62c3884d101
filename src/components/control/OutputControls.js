import {useEffect, useEffectEvent} from 'react';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import {formatLevel} from '../../domain/format';
import {useBrightnessDrag} from '../../hooks/useBrightnessDrag';
import {useServices} from '../../hooks/useServices';
import {useTargetName} from '../../hooks/useTarget';
import {useTheme} from '../../hooks/useTheme';
import {setBrightness, setPower} from '../../redux/thunks/commands';
import {AppText} from '../common/AppText';
import {BrightnessCard} from './BrightnessCard';
import {Lamp} from './Lamp';
import {PowerSwitch} from './PowerSwitch';
import {TargetCaption} from './TargetCaption';

/** The lamp, power and brightness of a light or a zone. */
export const OutputControls = ({targetId, summary}) => {
  const {tw} = useTheme();
  const {haptics} = useServices();
  const dispatch = useDispatch();
  const name = useTargetName(targetId);
  const drag = useBrightnessDrag(targetId);
  const isDisabled = !summary.isReachable;
  const level = drag.dragValue ?? summary.level;

  const cancelDrag = useEffectEvent(drag.cancelDrag);
  useEffect(() => {
    if (isDisabled) {
      cancelDrag();
    }
  }, [isDisabled]);

  const sendCommand = command => {
    drag.cancelDrag();
    dispatch(command);
    haptics.triggerTap();
  };

  return (
    <>
      <Lamp level={level} isOffline={isDisabled} />
      <View style={tw`flex-row items-center gap-3 px-1`}>
        <View style={tw`flex-1`}>
          <AppText
            variant="value"
            color={isDisabled ? 'onSurfaceVariant' : 'onSurface'}
            numberOfLines={1}
            adjustsFontSizeToFit>
            {isDisabled ? 'Offline' : formatLevel(level)}
          </AppText>
          <TargetCaption targetId={targetId} summary={summary} />
        </View>
        <PowerSwitch
          label={`${name} power`}
          isOn={level > 0}
          isDisabled={isDisabled}
          onChange={isOn => sendCommand(setPower(targetId, isOn))}
        />
      </View>
      <BrightnessCard
        level={level}
        selectedPreset={summary.isMixed ? null : level}
        isDisabled={isDisabled}
        drag={drag}
        onSelectPreset={preset => sendCommand(setBrightness(targetId, preset))}
      />
    </>
  );
};
