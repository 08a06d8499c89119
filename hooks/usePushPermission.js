import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMutation, useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';

// Permission belongs to the device, so this outlasts a sign-out.
const ASKED = 'sumire.push-asked';

/** This device's standing with the Notifier. `answer.mutate(true)` opens the system's prompt. */
export function usePushPermission() {
  const { notifier } = useServices();
  const { data, refetch } = useQuery({
    queryKey: ['push-permission'],
    queryFn: async () => ({
      wasAsked: Boolean(await AsyncStorage.getItem(ASKED)),
      pushToken: await notifier.getToken(),
    }),
    enabled: Boolean(notifier),
  });

  const answer = useMutation({
    async mutationFn(agrees) {
      await AsyncStorage.setItem(ASKED, 'true');
      return agrees && notifier.requestPermission();
    },
    onSettled: () => refetch(),
  });

  const isOff = Boolean(data) && !data.pushToken;
  return { pushToken: data?.pushToken, isOff, shouldAsk: isOff && !data.wasAsked, answer };
}
