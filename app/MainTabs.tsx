import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { enableScreens } from 'react-native-screens';
import { Icon, type IconName } from '@/components/common/Icon';
import type { TabRoutes } from '@/hooks/routes';
import { palette, textStyles } from '@/theme/tokens';
import { TabBarWithBanner } from './ads/TabBarWithBanner';
import { CharmsScreen } from './charms/CharmsScreen';
import { SearchScreen } from './search/SearchScreen';
import { MySetsScreen } from './sets/MySetsScreen';
import { WishlistScreen } from './wishlist/WishlistScreen';

// On by default on phones only. In a browser it keeps the keyboard's focus out of hidden tabs.
enableScreens();

/** The library's 49 pt cuts off the foot of a label set in Inter. */
const TAB_BAR_HEIGHT = 56;

const Tabs = createBottomTabNavigator<TabRoutes>();

const tabOptions = (title: string, icon: IconName): BottomTabNavigationOptions => ({
  title,
  headerShown: false,
  tabBarAccessibilityLabel: title,
  tabBarIcon: ({ color }) => <Icon name={icon} color={color} />,
  tabBarInactiveTintColor: palette.inkMuted,
  tabBarLabelPosition: 'below-icon',
  tabBarLabelStyle: { ...textStyles.label, fontWeight: 'normal' },
});

export function MainTabs() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={{ tabBarStyle: { height: TAB_BAR_HEIGHT + bottom } }}
      tabBar={(props) => <TabBarWithBanner {...props} />}
    >
      <Tabs.Screen name="Search" component={SearchScreen} options={tabOptions('Search', 'search-outline')} />
      <Tabs.Screen name="Charms" component={CharmsScreen} options={tabOptions('Charms', 'diamond-outline')} />
      <Tabs.Screen name="MySets" component={MySetsScreen} options={tabOptions('My Sets', 'shield-outline')} />
      <Tabs.Screen
        name="Wishlist"
        component={WishlistScreen}
        options={tabOptions('Wishlist', 'star-outline')}
      />
    </Tabs.Navigator>
  );
}
