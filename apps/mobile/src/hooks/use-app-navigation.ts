import { useNavigation, useRouter, type Href } from 'expo-router';
import { useEffect, useRef } from 'react';

const THROTTLE_INTERVAL_MS = 1000;

/** Navigation for press handlers. A repeated call is ignored until the screen regains focus or the interval ends. */
export function useAppNavigation() {
  const router = useRouter();
  const navigation = useNavigation();
  const lastNavigationTime = useRef(-Infinity);

  useEffect(() => {
    return navigation.addListener('focus', () => {
      lastNavigationTime.current = -Infinity;
    });
  }, [navigation]);

  function throttleNavigation(navigate: () => void): void {
    const now = performance.now();
    if (now - lastNavigationTime.current < THROTTLE_INTERVAL_MS) return;
    lastNavigationTime.current = now;
    navigate();
  }

  return {
    pushRoute: (href: Href) => throttleNavigation(() => router.push(href)),
    replaceRoute: (href: Href) => throttleNavigation(() => router.replace(href)),
    /** Returns to `href` if it is in the stack, and otherwise replaces the current screen with it. */
    dismissToRoute: (href: Href) => throttleNavigation(() => router.dismissTo(href)),
    goToLibrary: () => throttleNavigation(() => router.dismissTo('/')),
    goToCreate: () =>
      throttleNavigation(() =>
        router.canDismiss() ? router.dismissTo('/create') : router.navigate('/create'),
      ),
    /** Opens the Library when there is no history, as after a deep link. */
    goBack: () => throttleNavigation(() => (router.canGoBack() ? router.back() : router.replace('/'))),
  };
}
