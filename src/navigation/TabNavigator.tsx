import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import Trophy from 'lucide-react-native/icons/trophy';
import User from 'lucide-react-native/icons/user';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HEADER_OPTIONS } from './navigationTheme';
import type { TabParamList } from './routes';
import { usePushHandlers } from '../hooks/notifications/usePushHandlers';
import { HomeScreen } from '../screens/HomeScreen';
import { LeaderboardScreen } from '../screens/LeaderboardScreen';
import { PayoutsScreen } from '../screens/PayoutsScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { colors, iconSizes, spacing } from '../styles/tokens';
import { textVariants } from '../styles/typography';

const TAB_BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(title: string, Icon: LucideIcon): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ color }) => <Icon size={iconSizes.lg} color={color} />,
  };
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation('common', { keyPrefix: 'screens' });
  const insets = useSafeAreaInsets();
  usePushHandlers();

  return (
    <Tab.Navigator
      screenOptions={{
        ...HEADER_OPTIONS,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelStyle: [textVariants.label, styles.label],
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={{ ...createTabOptions(t('Home'), House), headerShown: false }}
      />
      <Tab.Screen
        name="Leaderboard"
        component={LeaderboardScreen}
        options={createTabOptions(t('Leaderboard'), Trophy)}
      />
      <Tab.Screen
        name="Payouts"
        component={PayoutsScreen}
        options={createTabOptions(t('Payouts'), Wallet)}
      />
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={createTabOptions(t('Profile'), User)}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  // Extends into the tab's padding, so that "Leaderboard" fits on a 320-point screen.
  label: { maxWidth: '120%', marginHorizontal: -spacing.xs },
});
