import {useTheme} from '../../hooks/useTheme';
import {AppText} from './AppText';

/** Explains the control above or below it. */
export const Hint = ({children}) => {
  const {tw} = useTheme();
  return (
    <AppText variant="caption" color="onSurfaceVariant" style={tw`px-1`}>
      {children}
    </AppText>
  );
};
