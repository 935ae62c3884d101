import {useNavigation} from '@react-navigation/native';
import {useDispatch, useSelector} from 'react-redux';
import {useServices} from '../../hooks/useServices';
import {useTheme} from '../../hooks/useTheme';
import {selectIsSceneActive} from '../../redux/selectors';
import {applyLightStates} from '../../redux/thunks/commands';
import {ChoiceChip} from '../common/ChoiceChip';

export const SceneChip = ({scene}) => {
  const {tw} = useTheme();
  const {haptics} = useServices();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isActive = useSelector(state => selectIsSceneActive(state, scene.id));

  const editScene = () => navigation.navigate('sceneEdit', {sceneId: scene.id});

  const applyScene = () => {
    dispatch(applyLightStates(scene.states));
    haptics.triggerTap();
  };

  return (
    <ChoiceChip
      label={scene.name}
      icon={scene.icon}
      background="surface"
      isSelected={isActive}
      onPress={scene.states.length > 0 ? applyScene : editScene}
      onLongPress={editScene}
      style={tw`max-w-72`}
    />
  );
};
