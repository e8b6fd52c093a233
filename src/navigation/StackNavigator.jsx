import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useTheme } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import useHasActiveDevice from '../hooks/useHasActiveDevice';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

/** A screen's modules load when it first opens, not at launch. */
const SCREEN_LOADERS = {
  About: () => require('../screens/AppSettings/AboutScreen').default,
  AppSettings: () =>
    require('../screens/AppSettings/AppSettingsScreen').default,
  BankEditor: () => require('../screens/Banks/BankEditorScreen').default,
  Banks: () => require('../screens/Banks/BanksScreen').default,
  BmsSettings: () =>
    require('../screens/BmsSettings/BmsSettingsScreen').default,
  DashboardEditor: () =>
    require('../screens/DashboardEditor/DashboardEditorScreen').default,
  Devices: () => require('../screens/Devices/DevicesScreen').default,
  Diagnostics: () =>
    require('../screens/Diagnostics/DiagnosticsScreen').default,
  Events: () => require('../screens/Events/EventsScreen').default,
  Health: () => require('../screens/Health/HealthScreen').default,
  KeptHistory: () => require('../screens/History/KeptHistoryScreen').default,
  Logger: () => require('../screens/Logger/LoggerScreen').default,
  SettingsBackups: () =>
    require('../screens/BmsSettings/SettingsBackupsScreen').default,
  SettingsCopy: () =>
    require('../screens/BmsSettings/SettingsCopyScreen').default,
  SettingsRestore: () =>
    require('../screens/BmsSettings/SettingsRestoreScreen').default,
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
          <Stack.Screen name="Welcome" getComponent={SCREEN_LOADERS.Devices} />
        )}
        <Stack.Group navigationKey={String(hasActiveDevice)}>
          {Object.entries(SCREEN_LOADERS).map(([name, loadScreen]) => (
            <Stack.Screen
              key={name}
              name={name}
              getComponent={loadScreen}
              options={SCREEN_OPTIONS[name]}
            />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
