import { NavigationContainer } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { DoubleTapShield } from '@/components/common/DoubleTapShield';
import { Icon, type IconName } from '@/components/common/Icon';
import { NoticeTimer } from '@/components/common/NoticeTimer';
import { shieldLastTap } from '@/hooks/useDoubleTapShield';
import { deviceServices } from '@/services';
import { createStore } from '@/store';
import { bundledFonts } from '@/theme/fonts';
import { navigationTheme, paperTheme } from '@/theme/libraryThemes';
import { PHONE_WIDTH } from '@/theme/tokens';
import { StorageGate } from './StorageGate';
import { RootStack } from './RootStack';
import { AdLayer } from './ads/AdLayer';

const paperSettings = {
  icon: (props: { name: string; size: number; color?: string }) => (
    <Icon {...props} name={props.name as IconName} />
  ),
};

export function GearSearchApp() {
  const [store] = useState(() => createStore(deviceServices));
  const [fontsLoaded, fontError] = useFonts(bundledFonts);
  return (
    <DoubleTapShield>
      <GestureHandlerRootView style={styles.phone}>
        <StatusBar style="dark" />
        <SafeAreaProvider>
          <Provider store={store}>
            <NavigationContainer
              theme={navigationTheme}
              documentTitle={{ enabled: false }}
              onStateChange={shieldLastTap}
            >
              <PaperProvider theme={paperTheme} settings={paperSettings}>
                <StorageGate>
                  <AdLayer>{(fontsLoaded || fontError) && <RootStack />}</AdLayer>
                </StorageGate>
                <NoticeTimer />
              </PaperProvider>
            </NavigationContainer>
          </Provider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DoubleTapShield>
  );
}

const styles = StyleSheet.create({
  phone: { flex: 1, width: '100%', maxWidth: PHONE_WIDTH, marginHorizontal: 'auto' },
});
