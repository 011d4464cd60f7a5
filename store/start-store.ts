import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { Services } from '@/services/services';
import { http } from './api/http';
import { restoreLanguage } from './device-settings';
import { restorePartnerValues } from './partner-values';
import { restoreQueries } from './query-client';
import { reportError, setCrashReporter } from './report-error';
import { restoreSession, useSessionStore } from './session';

/** Connects the store to the device and restores it from disk. Returns the function that stops it. */
export async function startStore(services: Services): Promise<() => void> {
  http.defaults.baseURL = services.apiUrl;
  setCrashReporter(services.crashReporter);
  onlineManager.setEventListener(services.subscribeToConnectivity);
  focusManager.setEventListener((setFocused) => {
    // iOS reports `inactive` under a system prompt or Control Center, while the socket still works.
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state !== 'background'),
    );
    return () => subscription.remove();
  });
  const unsubscribeFromSession = useSessionStore.subscribe((session, previousSession) => {
    const hasSessionEnded = previousSession.tokens !== null && session.tokens === null;
    if (hasSessionEnded) services.deletePickedPhotos().catch(reportError);
  });

  const [stopSavingQueries] = await Promise.all([
    restoreQueries(),
    // An unreadable value must not keep the app on its splash screen.
    restoreSession(services.tokenStorage).catch(reportError),
    restoreLanguage().catch(reportError),
    restorePartnerValues(),
  ]);
  return () => {
    unsubscribeFromSession();
    stopSavingQueries();
  };
}
