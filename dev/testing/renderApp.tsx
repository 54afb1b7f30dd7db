import type { NavigationProp, ParamListBase } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { App } from '@/App';
import type { User } from '@/lib/api/account';
import type { Dependencies } from '@/lib/dependencies';
import { TabNavigator } from '@/navigation/TabNavigator';
import { createUser, mountAccount } from '../memory-api/account';
import { createMemoryApi, type MemoryApi } from '../memory-api/core';
import { createSimulatedDevice } from '../simulatedDevice';
import { createTestDependencies } from './testDependencies';
import { createToken } from './tokens';

interface RenderAppOptions {
  api?: MemoryApi;
  user?: User;
  /** Null starts signed out. The default is a new token of `user`. */
  token?: string | null;
  dependencies?: Partial<Dependencies>;
}

/** Starts the whole app, with its real navigation and its persisted cache. */
export function renderApp(options: RenderAppOptions = {}) {
  const { api = createMemoryApi(), user = createUser(), token = createToken(user.id) } = options;
  const account = mountAccount(api, user);
  const device = createSimulatedDevice();
  const dependencies = { ...createTestDependencies(api, device, token), ...options.dependencies };
  // Image's static methods call a native module that jest-expo does not provide.
  jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
  jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);
  render(<App dependencies={dependencies} />);
  return { account, api, dependencies, device };
}

/** The root stack of the running app. Throws until the tabs have mounted. */
export function getRootNavigation(): NavigationProp<ParamListBase> {
  return screen.UNSAFE_getByType(TabNavigator).props.navigation;
}

export const findTabs = () => screen.findByText('Ranks');
export const findSignIn = () => screen.findByRole('button', { name: 'Sign in to Rollcall' });
