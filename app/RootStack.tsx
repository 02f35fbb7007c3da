import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { StackRoutes } from '@/hooks/routes';
import { HideAdsScreen } from './ads/HideAdsScreen';
import { CharmEditorScreen } from './charms/CharmEditorScreen';
import { MainTabs } from './MainTabs';
import { ScanScreen } from './scan/ScanScreen';
import { CompareScreen } from './search/CompareScreen';
import { ResultsScreen } from './search/ResultsScreen';
import { SkillPickerScreen } from './search/SkillPickerScreen';
import { WeaponSetupScreen } from './search/WeaponSetupScreen';
import { SavedSetScreen } from './sets/SavedSetScreen';

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="SkillPicker" component={SkillPickerScreen} />
      <Stack.Screen name="WeaponSetup" component={WeaponSetupScreen} />
      <Stack.Screen name="Results" component={ResultsScreen} />
      <Stack.Screen name="Compare" component={CompareScreen} />
      <Stack.Screen name="CharmEditor" component={CharmEditorScreen} />
      <Stack.Screen name="Scan" component={ScanScreen} />
      <Stack.Screen name="SavedSet" component={SavedSetScreen} />
      <Stack.Screen name="HideAds" component={HideAdsScreen} />
    </Stack.Navigator>
  );
}
