import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { keepCoveredScreenLayout } from './keepCoveredScreenLayout';
import { Preview } from './Preview';

// The sign-in popup ends on this page too. It only hands its address to the window that opened it.
const isSignInPopup = maybeCompleteAuthSession().type === 'success';

if (!isSignInPopup) {
  keepCoveredScreenLayout();
  registerRootComponent(Preview);
}
