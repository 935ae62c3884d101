import {View} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

export const ToastMessage = ({message, onUndo, onHide}) => {
  const {tw} = useTheme();
  const undoAction = () => {
    onHide();
    onUndo();
  };
  return (
    <View
      style={tw`min-h-12 w-[92%] flex-row items-center rounded-xl bg-inverseSurface`}>
      <AppText
        variant="label"
        color="inverseOnSurface"
        style={tw`flex-1 px-4 py-3`}>
        {message}
      </AppText>
      {onUndo && (
        <Touchable
          onPress={undoAction}
          style={tw`min-h-12 justify-center px-4`}>
          <AppText variant="label" color="inversePrimary">
            Undo
          </AppText>
        </Touchable>
      )}
    </View>
  );
};
