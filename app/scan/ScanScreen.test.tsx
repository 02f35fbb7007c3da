import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { AppState, Linking, Text } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { Provider } from 'react-redux';
import { selectCharms } from '@/features/charms/slice';
import { registerCharms } from '@/features/charms/thunks';
import { createCannedRecognition } from '@/testing/cannedRecognition';
import { createTestStore } from '@/testing/createTestStore';
import { ARTILLERY_CHARM, ATTACK_CHARM, BALLISTICS_CHARM } from '@/testing/scanCharms';
import { ScanScreen } from './ScanScreen';

let mockCanned;
const mockTakeBreak = jest.fn();

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock('@/services/camera/CameraFeed', () => ({
  CameraFeed: ({ ref }) => jest.requireActual('react').useImperativeHandle(ref, () => mockCanned.camera),
}));
jest.mock('@/services/recognition/recognizer', () => ({
  recognizer: { recognize: (picture) => mockCanned.recognizer.recognize(picture) },
}));
jest.mock('@/hooks/useNaturalBreak', () => ({ useNaturalBreak: () => mockTakeBreak }));
jest.mock('@/components/common/Icon', () => ({ Icon: () => null }));

const Stack = createNativeStackNavigator();
const appStateListeners = new Set();

const passTime = () => act(() => jest.advanceTimersByTimeAsync(1000));

function allowCamera(granted) {
  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted });
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });
}

async function moveAppTo(state) {
  AppState.currentState = state;
  act(() => appStateListeners.forEach((listener) => listener(state)));
  await passTime();
  await passTime();
}

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await passTime();
}

async function openScan(store = createTestStore()) {
  render(
    <Provider store={store}>
      <NavigationContainer initialState={{ routes: [{ name: 'Tabs' }, { name: 'Scan' }] }}>
        <PaperProvider>
          <Stack.Navigator>
            <Stack.Screen name="Tabs">{({ route }) => <Text>{route.params?.screen}</Text>}</Stack.Screen>
            <Stack.Screen name="Scan" component={ScanScreen} />
          </Stack.Navigator>
        </PaperProvider>
      </NavigationContainer>
    </Provider>,
  );
  await passTime();
  await passTime();
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  mockCanned = createCannedRecognition();
  allowCamera(true);
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

test('allowing the camera in Settings and coming back starts the scan, with no second question', async () => {
  allowCamera(false);
  mockCanned.showCharm(ATTACK_CHARM);
  await openScan();
  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  await moveAppTo('background');
  allowCamera(true);
  await moveAppTo('active');
  expect(screen.getByRole('checkbox', { name: /Agitator 1/ })).toBeChecked();
  expect(Camera.requestCameraPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('no picture is taken in the background, and the rows are still there afterwards', async () => {
  mockCanned.showCharm(ATTACK_CHARM);
  await openScan();
  await moveAppTo('background');
  const { taken } = mockCanned.counts;
  mockCanned.showCharm(ARTILLERY_CHARM);
  await passTime();
  expect(mockCanned.counts).toEqual({ taken, held: 0 });
  await moveAppTo('active');
  expect(screen.getAllByRole('checkbox')).toHaveLength(2);
});

test('each new row gives one haptic, however many frames show it', async () => {
  const lightTap = jest.fn();
  mockCanned.showCharm(ATTACK_CHARM, {}, 6);
  mockCanned.showCharm(ARTILLERY_CHARM, {}, 6);
  await openScan(createTestStore({ lightTap }));
  expect(lightTap).toHaveBeenCalledTimes(2);
});

test('only the new charms can be registered, which returns to Charms at a natural break', async () => {
  const store = createTestStore();
  store.dispatch(registerCharms([ATTACK_CHARM], 'manual'));
  mockCanned.showCharm(ATTACK_CHARM);
  mockCanned.showCharm(BALLISTICS_CHARM);
  await openScan(store);
  await press('Register selected (2)');
  expect(mockTakeBreak).not.toHaveBeenCalled();
  await press('Add only the new (1)');
  expect(selectCharms(store.getState())).toMatchObject([
    { ...BALLISTICS_CHARM, source: 'scan' },
    ATTACK_CHARM,
  ]);
  expect(screen.getByText('Charms')).toBeOnTheScreen();
  expect(mockTakeBreak).toHaveBeenCalledTimes(1);
});

test('a double tap registers once', async () => {
  const store = createTestStore();
  mockCanned.showCharm(ATTACK_CHARM);
  await openScan(store);
  const button = screen.getByRole('button', { name: 'Register selected (1)' });
  act(() => [1, 2].forEach(() => fireEvent.press(button)));
  await passTime();
  expect(selectCharms(store.getState())).toHaveLength(1);
  expect(screen.getByText('Charms')).toBeOnTheScreen();
});
