import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';

const Stack = createNativeStackNavigator();

/** Presses Back on a guarded form, and returns a function that names the current route. */
async function leaveForm(hasChanges: boolean) {
  const navigation = createNavigationContainerRef();
  render(
    <NavigationContainer
      ref={navigation}
      initialState={{ routes: [{ name: 'Home' }, { name: 'Form' }] }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home">{() => null}</Stack.Screen>
        <Stack.Screen name="Form">{() => <UnsavedChangesGuard when={hasChanges} />}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await act(async () => navigation.goBack());
  return () => navigation.getCurrentRoute()?.name;
}

test('leaves an unchanged form without asking', async () => {
  const getRouteName = await leaveForm(false);

  expect(getRouteName()).toBe('Home');
});

test('stays on the form after "Keep editing"', async () => {
  const getRouteName = await leaveForm(true);

  fireEvent.press(screen.getByRole('button', { name: 'Keep editing' }));

  expect(getRouteName()).toBe('Form');
});

test('leaves the form after "Discard"', async () => {
  const getRouteName = await leaveForm(true);

  fireEvent.press(screen.getByRole('button', { name: 'Discard' }));

  expect(getRouteName()).toBe('Home');
});
