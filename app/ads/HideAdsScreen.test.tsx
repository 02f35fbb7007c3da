// What a browser cannot show: a sheet that never answers, the perk's switch, and Android's back.
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Modal } from 'react-native';
import { Provider } from 'react-redux';
import { selectEntitlement } from '@/features/entitlement/slice';
import { createAdSupply } from '@/services/ads/adSupply';
import { createLocalAds } from '@/services/ads/localAds';
import { createStandInBilling } from '@/services/billing/standInBilling';
import { deviceClock } from '@/services/clock';
import { createTestStore } from '@/testing/createTestStore';
import { AdLayer } from './AdLayer';
import { HideAdsScreen } from './HideAdsScreen';

const Stack = createNativeStackNavigator();

async function open(services = {}) {
  const ads = createAdSupply(createLocalAds(), deviceClock);
  const store = createTestStore({ ads, billing: createStandInBilling(() => null), ...services });
  render(
    <Provider store={store}>
      <NavigationContainer>
        <AdLayer>
          <Stack.Navigator>
            <Stack.Screen name="HideAds" component={HideAdsScreen} />
          </Stack.Navigator>
        </AdLayer>
      </NavigationContainer>
    </Provider>,
  );
  await screen.findByText('Buy Pro for $4.99');
  return { store, ads };
}

const tapShare = () => act(async () => fireEvent.press(screen.getByRole('button', { name: 'Share' })));

afterEach(() => jest.restoreAllMocks());

test('Share ignores a double tap, and works again after a sheet that never answers', async () => {
  let uptime = 0;
  const sharePromo = jest.fn(async () => 'shared').mockReturnValueOnce(new Promise(() => undefined));
  await open({ sharePromo, clock: { ...deviceClock, uptime: () => uptime } });
  await tapShare();
  await tapShare();
  expect(sharePromo).toHaveBeenCalledTimes(1);
  uptime = 1000;
  await tapShare();
  expect(screen.getByText(/^Ads hidden until/)).toBeTruthy();
});

test('with its switch off, the perk is not offered', async () => {
  jest.replaceProperty(Constants.expoConfig.extra.store.sharePerk, 'ios', false);
  await open();
  expect(screen.queryByText(/Share/)).toBeNull();
});

test("Android's back closes the interstitial", async () => {
  const { store, ads } = await open();
  await act(() => ads.show());
  expect(screen.getByRole('button', { name: 'Close ad' })).toBeTruthy();
  await act(async () => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  expect(screen.queryByRole('button', { name: 'Close ad' })).toBeNull();
  expect(selectEntitlement(store.getState()).lastAdClosedAt).not.toBeNull();
});
