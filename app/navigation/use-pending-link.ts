import { useCallback, useEffect, useState } from 'react';
import { Linking } from 'react-native';
import type { NotificationTarget } from '@domain/notification';
import type { Target } from '@/hooks/use-open-target';

/** Reads `sacbe://leads/<id>`, `sales/<id>`, `payouts/<id>`, `wallet`, `team` and `identity`. */
function parseLink(url: string | null): Target | null {
  const match = url?.match(
    /\/(?:(lead|sale|payout)s?\/([\da-f-]{36})|(wallet|team|identity))\/?(?:\?|$)/,
  );
  if (!match) return null;
  return { target: (match[1] ?? match[3]) as NotificationTarget, targetId: match[2] ?? null };
}

/** The last link that opened the app. It waits here until the partner is signed in. */
export function usePendingLink() {
  const [pendingLink, setPendingLink] = useState<Target | null>(null);
  useEffect(() => {
    const receiveUrl = (url: string | null) =>
      setPendingLink((currentLink) => parseLink(url) ?? currentLink);
    void Linking.getInitialURL().then(receiveUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => receiveUrl(url));
    return () => subscription.remove();
  }, []);
  return { pendingLink, clearPendingLink: useCallback(() => setPendingLink(null), []) };
}
