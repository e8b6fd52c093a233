import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useTheme } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import useHasActiveDevice from '../hooks/useHasActiveDevice';
import AboutScreen from '../screens/AppSettings/AboutScreen';
import AppSettingsScreen from '../screens/AppSettings/AppSettingsScreen';
import BankEditorScreen from '../screens/Banks/BankEditorScreen';
import BanksScreen from '../screens/Banks/BanksScreen';
import BmsSettingsScreen from '../screens/BmsSettings/BmsSettingsScreen';
import SettingsBackupsScreen from '../screens/BmsSettings/SettingsBackupsScreen';
import SettingsCopyScreen from '../screens/BmsSettings/SettingsCopyScreen';
import SettingsRestoreScreen from '../screens/BmsSettings/SettingsRestoreScreen';
import DashboardEditorScreen from '../screens/DashboardEditor/DashboardEditorScreen';
import DevicesScreen from '../screens/Devices/DevicesScreen';
import DiagnosticsScreen from '../screens/Diagnostics/DiagnosticsScreen';
import EventsScreen from '../screens/Events/EventsScreen';
import HealthScreen from '../screens/Health/HealthScreen';
import KeptHistoryScreen from '../screens/History/KeptHistoryScreen';
import LoggerScreen from '../screens/Logger/LoggerScreen';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

const STACK_SCREENS = {
  About: AboutScreen,
  AppSettings: AppSettingsScreen,
  BankEditor: BankEditorScreen,
  Banks: BanksScreen,
  BmsSettings: BmsSettingsScreen,
  DashboardEditor: DashboardEditorScreen,
  Devices: DevicesScreen,
  Diagnostics: DiagnosticsScreen,
  Events: EventsScreen,
  Health: HealthScreen,
  KeptHistory: KeptHistoryScreen,
  Logger: LoggerScreen,
  SettingsBackups: SettingsBackupsScreen,
  SettingsCopy: SettingsCopyScreen,
  SettingsRestore: SettingsRestoreScreen,
};

// From iOS 26 a swipe anywhere goes back, which would compete with a row's swipe and a chart's pan.
const SCREEN_OPTIONS = {
  Devices: { fullScreenGestureEnabled: false },
  KeptHistory: { fullScreenGestureEnabled: false },
};

/** Starts at the tabs, or at the Devices screen (route `Welcome`) while there is no battery to show. */
export default function StackNavigator() {
  const { colors, dark } = useTheme();
  const hasActiveDevice = useHasActiveDevice();
  const animation = useReducedMotion() ? 'none' : 'default';
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {
        ...DefaultTheme.colors,
        background: colors.background,
        card: colors.surface,
      },
    }),
    [colors, dark],
  );
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        {hasActiveDevice ? (
          <Stack.Screen name="Tabs" component={TabNavigator} />
        ) : (
          <Stack.Screen name="Welcome" component={DevicesScreen} />
        )}
        <Stack.Group navigationKey={String(hasActiveDevice)}>
          {Object.entries(STACK_SCREENS).map(([name, component]) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              options={SCREEN_OPTIONS[name]}
            />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
