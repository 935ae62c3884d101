import {useNavigation} from '@react-navigation/native';
import differenceWith from 'lodash/differenceWith';
import isEqual from 'lodash/isEqual';
import {useRef} from 'react';
import {ScrollView} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useServices} from '../../hooks/useServices';
import {useTheme} from '../../hooks/useTheme';
import {selectScenes} from '../../redux/selectors';
import {
  applyLightStates,
  describeUnreachedLights,
  switchAllOff,
} from '../../redux/thunks/commands';
import {ChoiceChip} from '../common/ChoiceChip';
import {showToast} from '../common/showToast';
import {SceneChip} from './SceneChip';

// Measured from the latest toast of an All off.
const REPEAT_WINDOW_MS = 8000;

/**
 * True if `previousStates` holds only lights that `lastAllOff` failed to switch
 * off, or none. Such a tap keeps the states of `lastAllOff` for Undo.
 */
const isRepeatedTap = (lastAllOff, previousStates) =>
  lastAllOff !== null &&
  Date.now() - lastAllOff.timestampMs < REPEAT_WINDOW_MS &&
  differenceWith(previousStates, lastAllOff.states, isEqual).length === 0;

/** The row of All off and the scenes. */
export const QuickActions = () => {
  const {tw} = useTheme();
  const {haptics} = useServices();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const scenes = useSelector(selectScenes);
  const lastAllOff = useRef(null);

  const turnAllOff = async () => {
    const {previousStates, completion, isLatest} = dispatch(switchAllOff());
    haptics.triggerTap();
    const isRepeat = isRepeatedTap(lastAllOff.current, previousStates);
    const states = isRepeat ? lastAllOff.current.states : previousStates;
    const allOff = {states, timestampMs: Date.now()};
    lastAllOff.current = allOff;

    const undoAllOff = () => {
      lastAllOff.current = null;
      dispatch(applyLightStates(states));
    };
    const options = {onUndo: states.length > 0 ? undoAllOff : undefined};
    showToast('Lights switched off.', options);

    const unreachedLights = await completion;
    if (unreachedLights.length > 0 && lastAllOff.current === allOff) {
      allOff.timestampMs = Date.now();
      showToast(
        describeUnreachedLights(unreachedLights),
        isLatest() ? options : {},
      );
    }
  };

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={tw`-mx-4 -mt-1`}
      contentContainerStyle={tw`gap-2 px-4 py-1`}>
      <ChoiceChip
        label="All off"
        icon="power"
        background="surface"
        onPress={turnAllOff}
      />
      {scenes.map(scene => (
        <SceneChip key={scene.id} scene={scene} />
      ))}
      {scenes.length > 0 ? (
        <ChoiceChip
          label="Edit scenes"
          icon="pencil-outline"
          onPress={() => navigation.navigate('scenes')}
        />
      ) : (
        <ChoiceChip
          label="New scene"
          icon="plus"
          onPress={() => navigation.navigate('sceneEdit')}
        />
      )}
    </ScrollView>
  );
};
