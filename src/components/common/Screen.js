import {NavigationContext} from '@react-navigation/native';
import {useContext} from 'react';
import {FlatList, KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../../hooks/useTheme';
import {Header} from './Header';

const PADDING = 16;

/**
 * The container of every screen: header, scrolling content and a fixed footer,
 * clear of the safe areas and the keyboard. With `list` (FlatList props), the
 * children scroll above the list's rows.
 */
export const Screen = ({
  title,
  subtitle,
  actions,
  isRoot = false,
  footer,
  list,
  children,
}) => {
  const {tw} = useTheme();
  const insets = useSafeAreaInsets();
  // Absent on the screens that show before the navigator mounts.
  const navigation = useContext(NavigationContext);
  const bottomStyle = {paddingBottom: insets.bottom + PADDING};
  const scrollProps = {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [tw`grow gap-3 p-4`, !footer && bottomStyle],
  };
  const goBack = () => navigation.isFocused() && navigation.goBack();

  return (
    <KeyboardAvoidingView behavior="padding" style={tw`flex-1 bg-background`}>
      <Header
        title={title}
        subtitle={subtitle}
        actions={actions}
        onBack={isRoot ? undefined : goBack}
      />
      {list ? (
        <FlatList
          {...scrollProps}
          ListHeaderComponent={
            children ? <View style={tw`gap-3`}>{children}</View> : null
          }
          {...list}
        />
      ) : (
        <ScrollView {...scrollProps}>{children}</ScrollView>
      )}
      {footer ? (
        <View style={[tw`gap-2 px-4 pt-2`, bottomStyle]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
};
