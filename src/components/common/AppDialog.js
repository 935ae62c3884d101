import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {Dialog, Portal} from 'react-native-paper';
import {useModalLayer} from '../../hooks/useModalLayer';
import {useTheme} from '../../hooks/useTheme';
import {AppText} from './AppText';

/** Open while mounted. Its content is outside the store and the navigator. */
export const AppDialog = ({
  title,
  actions,
  isDismissable = true,
  onDismiss,
  style,
  children,
}) => {
  const {tw} = useTheme();
  useModalLayer(true);
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={tw`flex-1`}>
        <View style={tw`flex-1`}>
          <Dialog
            visible
            dismissable={isDismissable}
            onDismiss={onDismiss}
            style={[tw`max-h-[90%] rounded-3xl`, style]}>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={tw`gap-3 px-6 pb-3`}>
              <AppText role="heading" variant="header">
                {title}
              </AppText>
              {children}
            </ScrollView>
            <View
              style={tw`flex-row flex-wrap items-center justify-end gap-x-2 px-4 pb-3`}>
              {actions}
            </View>
          </Dialog>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
};
