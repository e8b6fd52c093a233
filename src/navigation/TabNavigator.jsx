import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import SlidingTabBar from '../components/layout/SlidingTabBar';
import AdvancedScreen from '../screens/Advanced/AdvancedScreen';
import CellsScreen from '../screens/Cells/CellsScreen';
import DashboardScreen from '../screens/Dashboard/DashboardScreen';
import HistoryScreen from '../screens/History/HistoryScreen';
import MoreScreen from '../screens/More/MoreScreen';

const Tabs = createBottomTabNavigator();

const TAB_SCREENS = [
  { name: 'Dashboard', component: DashboardScreen, icon: 'view-dashboard' },
  { name: 'Cells', component: CellsScreen, icon: 'chart-bar' },
  { name: 'Advanced', component: AdvancedScreen, icon: 'tune-variant' },
  { name: 'History', component: HistoryScreen, icon: 'chart-timeline-variant' },
  { name: 'More', component: MoreScreen, icon: 'dots-horizontal' },
];

const renderTabBar = tabBarProps => <SlidingTabBar {...tabBarProps} />;

export default function TabNavigator() {
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      {TAB_SCREENS.map(({ name, component, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{ tabBarIconName: icon }}
        />
      ))}
    </Tabs.Navigator>
  );
}
