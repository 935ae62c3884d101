import {NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {ErrorBoundary} from 'react-error-boundary';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useReducedMotion} from 'react-native-reanimated';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider, useDispatch} from 'react-redux';
import {ErrorScreen} from './src/components/common/ErrorScreen';
import {ModalBackground} from './src/components/common/ModalBackground';
import {ScreenBoundary} from './src/components/common/ScreenBoundary';
import {ThemeProvider} from './src/components/common/ThemeProvider';
import {ToastHost} from './src/components/common/ToastHost';
import {useAppStore} from './src/hooks/useAppStore';
import {ServicesContext} from './src/hooks/useServices';
import {useTheme} from './src/hooks/useTheme';
import {phoneChanged} from './src/redux/slices/phoneSlice';
import {Attention} from './src/views/Attention';
import {AutoMode} from './src/views/AutoMode';
import {ChangeWifi} from './src/views/ChangeWifi';
import {CopySchedules} from './src/views/CopySchedules';
import {Home} from './src/views/Home';
import {LightDetail} from './src/views/LightDetail';
import {Loading} from './src/views/Loading';
import {MoveLight} from './src/views/MoveLight';
import {NameLight} from './src/views/NameLight';
import {RenameLight} from './src/views/RenameLight';
import {Scan} from './src/views/Scan';
import {SceneEdit} from './src/views/SceneEdit';
import {Scenes} from './src/views/Scenes';
import {ScheduleEdit} from './src/views/ScheduleEdit';
import {Schedules} from './src/views/Schedules';
import {Settings} from './src/views/Settings';
import {StorageError} from './src/views/StorageError';
import {WifiSetup} from './src/views/WifiSetup';
import {ZoneDetail} from './src/views/ZoneDetail';
import {ZoneEdit} from './src/views/ZoneEdit';

const Stack = createStackNavigator();

// These show no live status, and setup needs the Bluetooth radio to itself.
const UNPOLLED_ROUTES = [
  'scan',
  'wifiSetup',
  'nameLight',
  'settings',
  'changeWifi',
];

const SCREEN_OPTIONS = {
  headerShown: false,
  // The iOS back swipe starts left of every slider.
  gestureResponseDistance: 24,
};

const renderScreenLayout = ({route, navigation, children}) => (
  <ScreenBoundary route={route} navigation={navigation}>
    {children}
  </ScreenBoundary>
);

const renderAppFallback = ({resetErrorBoundary}) => (
  <ErrorScreen
    action={{label: 'Back to Lights', onPress: resetErrorBoundary}}
  />
);

const Navigator = () => {
  const dispatch = useDispatch();
  const {navigationTheme} = useTheme();
  const isMotionReduced = useReducedMotion();

  const reportRoute = name =>
    dispatch(phoneChanged({isStatusVisible: !UNPOLLED_ROUTES.includes(name)}));

  return (
    <NavigationContainer
      theme={navigationTheme}
      onReady={() => reportRoute('home')}
      onStateChange={({routes, index}) => reportRoute(routes[index].name)}>
      <Stack.Navigator
        screenLayout={renderScreenLayout}
        screenOptions={{
          ...SCREEN_OPTIONS,
          ...(isMotionReduced && {animation: 'none'}),
        }}>
        <Stack.Screen name="home" component={Home} />
        <Stack.Screen name="scan" component={Scan} />
        <Stack.Screen name="wifiSetup" component={WifiSetup} />
        <Stack.Screen name="nameLight" component={NameLight} />
        <Stack.Screen name="lightDetail" component={LightDetail} />
        <Stack.Screen name="renameLight" component={RenameLight} />
        <Stack.Screen name="moveLight" component={MoveLight} />
        <Stack.Screen name="zoneDetail" component={ZoneDetail} />
        <Stack.Screen name="zoneEdit" component={ZoneEdit} />
        <Stack.Screen name="schedules" component={Schedules} />
        <Stack.Screen name="scheduleEdit" component={ScheduleEdit} />
        <Stack.Screen name="copySchedules" component={CopySchedules} />
        <Stack.Screen name="autoMode" component={AutoMode} />
        <Stack.Screen name="scenes" component={Scenes} />
        <Stack.Screen name="sceneEdit" component={SceneEdit} />
        <Stack.Screen name="attention" component={Attention} />
        <Stack.Screen name="settings" component={Settings} />
        <Stack.Screen name="changeWifi" component={ChangeWifi} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};

/** `services` are the phone's capabilities: see index.js. */
const App = ({services}) => {
  const {store, hasFailed, retryOpen} = useAppStore(services);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <ThemeProvider>
            {store && (
              <Provider store={store}>
                <ErrorBoundary fallbackRender={renderAppFallback}>
                  <ModalBackground>
                    <Navigator />
                  </ModalBackground>
                </ErrorBoundary>
                <ToastHost />
              </Provider>
            )}
            {!store &&
              (hasFailed ? <StorageError onRetry={retryOpen} /> : <Loading />)}
          </ThemeProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
