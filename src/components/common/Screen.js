import {NavigationContext} from '@react-navigation/native';
import {useContext} from 'react';
import {FlatList, KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../../hooks/useTheme';
import {Header} from './Header';
import {ScrollAreaContext, useScrollArea} from '../../hooks/useScrollArea';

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
  const {scrollArea, scrollProps, isOverflowing} = useScrollArea();
  const contentProps = {
    ...scrollProps,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [tw`grow gap-3 p-4`, !footer && bottomStyle],
  };
  const goBack = () => navigation.isFocused() && navigation.goBack();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which the content already pads.
      keyboardVerticalOffset={-insets.bottom}
      style={tw`flex-1 bg-background`}>
      <Header
        title={title}
        subtitle={subtitle}
        actions={actions}
        onBack={isRoot ? undefined : goBack}
      />
      <ScrollAreaContext value={scrollArea}>
        {list ? (
          <FlatList
            {...contentProps}
            // The header spans the gap below it, which a SectionTitle's button uses.
            ListHeaderComponentStyle={tw`-mb-3`}
            ListHeaderComponent={
              children ? <View style={tw`gap-3 pb-3`}>{children}</View> : null
            }
            {...list}
          />
        ) : (
          <ScrollView {...contentProps}>{children}</ScrollView>
        )}
      </ScrollAreaContext>
      {footer ? (
        <View
          style={[
            tw`gap-2 border-t px-4 pt-3 border-${isOverflowing ? 'outlineVariant' : 'background'}`,
            bottomStyle,
          ]}>
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
};
