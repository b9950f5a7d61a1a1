import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { backHistory } from '../platform/backHistory';
import RateChartScreen from '../screens/chart/RateChartScreen';
import BankRatesScreen from '../screens/rates/BankRatesScreen';
import AboutScreen from '../screens/settings/AboutScreen';
import NotificationSettingsScreen from '../screens/settings/NotificationSettingsScreen';
import SubscriptionScreen from '../screens/subscription/SubscriptionScreen';
import { palette } from '../theme';
import BottomTabs from './BottomTabs';
import { navigationRef, openWaitingScreen } from './navigationRef';
import type { StackRoutes } from './routes';

const Stack = createNativeStackNavigator<StackRoutes>();

const theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: palette.gold,
    background: palette.page,
    card: palette.page,
    text: palette.text,
    border: palette.line,
  },
};

// `getComponent` leaves a screen's code unloaded until it is opened.
export default function RootStack() {
  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={openWaitingScreen}
      theme={theme}
      linking={backHistory}
      direction="rtl"
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={BottomTabs} />
        <Stack.Screen
          name="BankRates"
          getComponent={() => BankRatesScreen}
          getId={({ params }) => params.currency}
        />
        <Stack.Screen
          name="RateChart"
          getComponent={() => RateChartScreen}
          // A swipe that goes back from anywhere would take over the drag.
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen
          name="NotificationSettings"
          getComponent={() => NotificationSettingsScreen}
        />
        <Stack.Screen
          name="Subscription"
          getComponent={() => SubscriptionScreen}
        />
        <Stack.Screen name="About" getComponent={() => AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
