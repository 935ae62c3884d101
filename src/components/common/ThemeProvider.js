import {useMemo} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {useReducedMotion} from 'react-native-reanimated';
import {DARK_THEME, LIGHT_THEME} from '../../assets/theme';
import {ThemeContext} from '../../hooks/useTheme';
import {Icon} from './Icon';

const PAPER_SETTINGS = {icon: props => <Icon {...props} />};

/** The one subscriber to the phone's color scheme. */
export const ThemeProvider = ({children}) => {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const isMotionReduced = useReducedMotion();
  const paperTheme = useMemo(
    () => ({...theme.paperTheme, animation: {scale: isMotionReduced ? 0 : 1}}),
    [theme, isMotionReduced],
  );
  return (
    <ThemeContext value={theme}>
      {/* The header is dark in both themes. */}
      <StatusBar barStyle="light-content" />
      <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
        {children}
      </PaperProvider>
    </ThemeContext>
  );
};
