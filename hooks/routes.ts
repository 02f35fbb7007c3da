import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabRoutes = { Search: undefined; Charms: undefined; MySets: undefined; Wishlist: undefined };

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  SkillPicker: undefined;
  WeaponSetup: undefined;
  Results: undefined;
  Compare: undefined;
  CharmEditor: { charmId: string } | undefined;
  Scan: undefined;
  SavedSet: { setId: string };
  HideAds: undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- this is how React Navigation learns the routes
    interface RootParamList extends StackRoutes {}
  }
}
