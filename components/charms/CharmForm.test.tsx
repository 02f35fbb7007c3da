import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';
import { Provider } from 'react-redux';
import { createTestStore } from '@/testing/createTestStore';
import { ATTACK_CHARM } from '@/testing/sampleRecords';
import { CharmForm } from './CharmForm';

jest.mock('../common/Icon', () => ({ Icon: () => null }));

const Stack = createNativeStackNavigator();

function openForm() {
  const navigation = createNavigationContainerRef();
  const onSave = jest.fn(() => navigation.goBack());
  render(
    <Provider store={createTestStore()}>
      <NavigationContainer ref={navigation} initialState={{ routes: [{ name: 'List' }, { name: 'Form' }] }}>
        <PaperProvider>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="List">{() => null}</Stack.Screen>
            <Stack.Screen name="Form">
              {() => (
                <CharmForm title="Edit" initial={ATTACK_CHARM} onSave={onSave} onCancel={navigation.goBack} />
              )}
            </Stack.Screen>
          </Stack.Navigator>
        </PaperProvider>
      </NavigationContainer>
    </Provider>,
  );
  return {
    onSave,
    swipeBack: () => act(() => navigation.goBack()),
    route: () => navigation.getCurrentRoute().name,
  };
}

const press = (label) => fireEvent.press(screen.getByLabelText(label));

beforeEach(() => jest.useFakeTimers());

test("the system's Back leaves an unchanged charm at once", () => {
  const { swipeBack, route } = openForm();
  swipeBack();
  expect(route()).toBe('List');
});

test("the system's Back closes an open list, then asks before losing a change", () => {
  const { swipeBack, route } = openForm();
  press('armor 3');
  press('Skill 1: Attack Boost');
  swipeBack();
  expect(screen.queryByPlaceholderText('Search skills')).toBeNull();
  swipeBack();
  expect(route()).toBe('Form');
  press('Discard');
  expect(route()).toBe('List');
});

test('saving a change leaves without a question', () => {
  const { onSave, route } = openForm();
  press('armor 3');
  press('Save');
  expect(onSave).toHaveBeenCalledWith({ ...ATTACK_CHARM, slots: [3] });
  expect(route()).toBe('List');
});
