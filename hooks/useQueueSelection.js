import { useLocalSearchParams, useNavigation, usePathname, useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';

const SIDE_BY_SIDE_FROM = 1000;

/**
 * Which of a queue's `items` is open, kept in the address. A laptop shows it beside the queue and
 * opens the first by itself; on a phone it is a screen of its own.
 */
export function useQueueSelection(items) {
  const router = useRouter();
  const navigation = useNavigation();
  const pathname = usePathname();
  const params = useLocalSearchParams();
  const isSideBySide = useWindowDimensions().width >= SIDE_BY_SIDE_FROM;
  const openId = params.id;
  const firstId = items?.[0]?.id;

  // Written to the address so that a refresh of the queue never swaps what is being read.
  useEffect(() => {
    if (isSideBySide && !openId && firstId) navigation.setParams({ id: firstId });
  }, [isSideBySide, openId, firstId, navigation]);

  return {
    isSideBySide,
    openId,
    open(id) {
      if (isSideBySide) navigation.setParams({ id });
      else router.push({ pathname, params: { ...params, id } });
    },
    close() {
      if (!isSideBySide && router.canGoBack()) router.back();
      else navigation.setParams({ id: undefined });
    },
  };
}
