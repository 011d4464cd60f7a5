import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_500Medium } from '@expo-google-fonts/ibm-plex-sans/500Medium';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { IBMPlexSans_700Bold } from '@expo-google-fonts/ibm-plex-sans/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import type { Services } from '@/services/services';
import { reportError } from '@/store/report-error';
import { startStore } from '@/store/start-store';
import { AppProviders } from './app-providers';
import { RootNavigator } from './navigation/root-navigator';
import { usePendingLink } from './navigation/use-pending-link';

const FONTS = {
  IBMPlexSans_400Regular,
  IBMPlexSans_500Medium,
  IBMPlexSans_600SemiBold,
  IBMPlexSans_700Bold,
  ...Ionicons.font,
};

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [isStoreRestored, setStoreRestored] = useState(false);
  // Above the error boundary, or a retry after a crash would open the launch link again.
  const link = usePendingLink();
  // The first frame already shows the cached catalog, so the splash waits for the disk only.
  const isReady = isStoreRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    const startedStore = startStore(services).finally(() => setStoreRestored(true));
    return () => void startedStore.then((stopStore) => stopStore());
  }, [services]);

  useEffect(() => {
    if (fontError) reportError(fontError);
  }, [fontError]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <>
      {/* Outside the error boundary, so that the crash screen keeps dark status bar icons. */}
      <StatusBar style="dark" />
      <AppProviders services={services}>
        <RootNavigator link={link} />
      </AppProviders>
    </>
  );
}
