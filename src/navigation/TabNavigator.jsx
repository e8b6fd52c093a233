import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import SlidingTabBar from '../components/layout/SlidingTabBar';

const Tabs = createBottomTabNavigator();

const TAB_SCREENS = [
  {
    name: 'Dashboard',
    loadScreen: () => require('../screens/Dashboard/DashboardScreen').default,
    icon: 'view-dashboard',
  },
  {
    name: 'Cells',
    loadScreen: () => require('../screens/Cells/CellsScreen').default,
    icon: 'chart-bar',
  },
  {
    name: 'Advanced',
    loadScreen: () => require('../screens/Advanced/AdvancedScreen').default,
    icon: 'tune-variant',
  },
  {
    name: 'History',
    loadScreen: () => require('../screens/History/HistoryScreen').default,
    icon: 'chart-timeline-variant',
  },
  {
    name: 'More',
    loadScreen: () => require('../screens/More/MoreScreen').default,
    icon: 'dots-horizontal',
  },
];

const renderTabBar = tabBarProps => <SlidingTabBar {...tabBarProps} />;

export default function TabNavigator() {
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      {TAB_SCREENS.map(({ name, loadScreen, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          getComponent={loadScreen}
          options={{ tabBarIconName: icon }}
        />
      ))}
    </Tabs.Navigator>
  );
}
