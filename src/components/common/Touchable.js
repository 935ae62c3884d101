import {Pressable} from 'react-native';

const PRESSED_STYLE = {opacity: 0.6};

/** A button that shows that it is pressed. */
export const Touchable = ({style, ...props}) => (
  <Pressable
    role="button"
    style={({pressed}) => [style, pressed && PRESSED_STYLE]}
    {...props}
  />
);
