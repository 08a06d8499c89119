import { useRouter } from 'expo-router';

/** Goes back, or to `fallback` on a screen that was opened by a link and has nothing behind it. */
export function useGoBack(fallback = '/') {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace(fallback));
}
