import {useSelector} from 'react-redux';
import {AppButton} from '../components/common/AppButton';
import {Card} from '../components/common/Card';
import {LinkRow} from '../components/common/LinkRow';
import {Screen} from '../components/common/Screen';
import {StateMessage} from '../components/common/StateMessage';
import {formatCount} from '../domain/format';
import {selectScenes} from '../redux/selectors';

export const Scenes = ({navigation}) => {
  const scenes = useSelector(selectScenes);
  return (
    <Screen
      title="Scenes"
      footer={
        <AppButton
          icon="plus"
          label="New scene"
          onPress={() => navigation.navigate('sceneEdit')}
        />
      }>
      {scenes.length === 0 && (
        <StateMessage
          icon="palette-outline"
          title="No scenes yet"
          message="Set your lights the way you like them, then save them as a scene for one-tap use."
        />
      )}
      {scenes.map(scene => (
        <Card key={scene.id}>
          <LinkRow
            icon={scene.icon}
            title={scene.name}
            subtitle={formatCount(scene.states.length, 'light')}
            onPress={() =>
              navigation.navigate('sceneEdit', {sceneId: scene.id})
            }
          />
        </Card>
      ))}
    </Screen>
  );
};
