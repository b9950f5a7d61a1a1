import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useStore } from 'react-redux';
import GoldScreen from '../screens/gold/GoldScreen';
import CurrencyListScreen from '../screens/rates/CurrencyListScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import type { RootState } from '../store';
import { tabOpened } from '../store/uiPrefsSlice';
import type { TabRoutes } from './routes';
import TabBar from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export default function BottomTabs() {
  const store = useStore<RootState>();
  return (
    <Tabs.Navigator
      initialRouteName={store.getState().uiPrefs.lastTab}
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
      screenListeners={({ route }) => ({
        focus: () => store.dispatch(tabOpened(route.name)),
      })}
    >
      <Tabs.Screen name="Currencies" getComponent={() => CurrencyListScreen} />
      <Tabs.Screen name="Gold" getComponent={() => GoldScreen} />
      <Tabs.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tabs.Navigator>
  );
}
