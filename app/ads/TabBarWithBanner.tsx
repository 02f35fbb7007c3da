export { BottomTabBar as TabBarWithBanner } from '@react-navigation/bottom-tabs';
