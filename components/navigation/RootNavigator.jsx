import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import NoticeBanners from '@/components/notices/NoticeBanners';
import MatchSheet from '@/components/today/MatchSheet';
import { QueryState, Screen } from '@/components/ui';
import { JOINING_STEPS } from '@/constants/steps';
import { useSession } from '@/contexts/SessionContext';
import { useAppFonts } from '@/hooks/useAppFonts';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';

import { stackOptions } from './stackOptions';

SplashScreen.preventAutoHideAsync();

/** Opens each area only at its steps. Anyone turned away lands on `index`, which sends them home. */
export default function RootNavigator() {
  const { token, step, user, error, refresh } = useSession();
  const canDraw = useAppFonts() && token !== undefined;
  useLiveUpdates();

  useEffect(() => {
    if (canDraw) SplashScreen.hide();
  }, [canDraw]);

  if (!canDraw) return null;
  if (!step) {
    return (
      <Screen>
        <QueryState query={{ error, refetch: refresh }} />
      </Screen>
    );
  }

  return (
    <>
      <Stack screenOptions={stackOptions}>
        <Stack.Screen name="index" options={{ animation: 'fade' }} />
        <Stack.Protected guard={JOINING_STEPS.includes(step)}>
          <Stack.Screen name="join" options={{ animation: 'fade' }} />
        </Stack.Protected>
        <Stack.Protected guard={step === 'member'}>
          <Stack.Screen name="member" options={{ animation: 'fade' }} />
        </Stack.Protected>
        <Stack.Protected guard={step === 'review'}>
          <Stack.Screen name="review" options={{ animation: 'fade' }} />
        </Stack.Protected>
        <Stack.Protected guard={user !== null && step !== 'review'}>
          <Stack.Screen name="account" />
        </Stack.Protected>
      </Stack>
      {step === 'member' && <MatchSheet />}
      {step === 'member' && <NoticeBanners />}
    </>
  );
}
