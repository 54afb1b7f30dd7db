import type { PathConfigMap } from '@react-navigation/native';
import { EditProfileScreen } from '@/screens/account/EditProfileScreen';
import { AboutScreen } from '@/screens/settings/AboutScreen';
import { DeleteAccountScreen } from '@/screens/settings/DeleteAccountScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { Stack } from './Stack';

export type AccountParamList = {
  SignIn: undefined;
  ProfileSetup: undefined;
  EditProfile: undefined;
  Settings: undefined;
  DeleteAccount: undefined;
  About: undefined;
};

export const accountLinks: PathConfigMap<AccountParamList> = {
  EditProfile: 'profile/edit',
  Settings: 'settings',
  DeleteAccount: 'settings/delete-account',
  About: 'about',
};

export const accountScreens = (
  <Stack.Group>
    <Stack.Screen name="EditProfile" component={EditProfileScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
  </Stack.Group>
);
