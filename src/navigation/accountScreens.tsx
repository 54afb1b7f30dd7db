import type { PathConfigMap } from '@react-navigation/native';
import { EditProfileScreen } from '@/screens/account/EditProfileScreen';
import { Stack } from './Stack';

export const ProfileScreen = () => null;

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
  </Stack.Group>
);
