import {useContext, useEffect, useRef, useState} from 'react';
import {View} from 'react-native';
import {ScrollAreaContext} from '../../hooks/useScrollArea';

/**
 * Scrolls its children into the Screen's view when it becomes active, and again
 * when they grow or the keyboard changes the viewport.
 */
export const ScrollTarget = ({isActive = true, ...viewProps}) => {
  const scrollArea = useContext(ScrollAreaContext);
  const view = useRef(null);
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (isActive && height > 0) {
      scrollArea?.scrollToView(view.current);
    }
  }, [isActive, height, scrollArea]);

  return (
    <View
      ref={view}
      onLayout={({nativeEvent}) => setHeight(nativeEvent.layout.height)}
      {...viewProps}
    />
  );
};
