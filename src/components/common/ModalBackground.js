import {useState} from 'react';
import {View} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {ModalCountContext} from '../../hooks/useModalLayer';

/**
 * The content behind dialogs and menus. Paper draws those in a portal and leaves
 * the content reachable by screen readers, so each calls `useModalLayer`.
 */
export const ModalBackground = ({children}) => {
  const {tw} = useTheme();
  const [modalCount, setModalCount] = useState(0);
  return (
    <View aria-hidden={modalCount > 0} collapsable={false} style={tw`flex-1`}>
      <ModalCountContext value={setModalCount}>{children}</ModalCountContext>
    </View>
  );
};
