import { Redirect, useLocalSearchParams, useRouter } from 'expo-router';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { useEffect } from 'react';

import { ErrorState, LoadingState, Screen, Waves } from '@/components/ui';
import { SIGNED_OUT } from '@/constants/steps';
import { useSession } from '@/contexts/SessionContext';
import { useSignIn } from '@/hooks/useSignIn';

/** Where the sign-in page returns to: in a browser's pop-up, or on a phone by a deep link. */
export default function SignInReturn() {
  const router = useRouter();
  const { code, state } = useLocalSearchParams();
  const { step } = useSession();
  const { mutate, error } = useSignIn();
  const isSignedIn = step !== SIGNED_OUT;

  useEffect(() => {
    if (!code) return;
    // A pop-up hands the code to the window that opened it, which then closes it.
    if (maybeCompleteAuthSession().type === 'success') return;
    if (isSignedIn) router.dismissTo('/');
    else mutate({ returned: { code, state } });
  }, [code, state, isSignedIn, mutate, router]);

  if (!code) return <Redirect href="/" />;
  return (
    <Screen backdrop={<Waves />}>
      {error ? (
        <ErrorState
          title="We couldn’t sign you in"
          message={error.message}
          onRetry={() => router.dismissTo('/')}
        />
      ) : (
        <LoadingState label="Signing you in" />
      )}
    </Screen>
  );
}
