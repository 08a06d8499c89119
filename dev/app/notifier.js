import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { api } from '@/src/api/client';
import { socket } from '@/src/api/socket';

const TOKEN = 'sumire.dev.push-token';
const PUSH_DELAY_MS = 1000;

const getToken = () => AsyncStorage.getItem(TOKEN);

async function collect() {
  const token = await getToken();
  if (!token || !onlineManager.isOnline()) return [];
  return (await api.post('/dev/pushes/collect', { token })).notices;
}

/** A Notifier that always gives permission, and collects its pushes from the dev server. */
export const notifier = {
  getToken,

  async requestPermission() {
    if (!(await getToken())) await AsyncStorage.setItem(TOKEN, randomUUID());
    return true;
  },

  // A push follows its socket event, so looking just after one does away with polling.
  onReceive(handler) {
    let timer;
    const unsubscribe = socket.subscribe('notice:new', () => {
      clearTimeout(timer);
      timer = setTimeout(async () => {
        // Pushes that cannot be collected now wait for the next look.
        const notices = await collect().catch(() => []);
        notices.forEach((notice) => handler(notice));
      }, PUSH_DELAY_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  },
};
