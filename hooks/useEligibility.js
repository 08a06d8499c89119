import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';

import { useSession } from '@/contexts/SessionContext';
import { accountApi } from '@/src/api/account';
import { deviceTimeZone } from '@/src/utils/dates';
import { haptics } from '@/src/utils/haptics';

const REFUSALS = ['under_age', 'not_single'];

/** Passing trades the sign-up ticket for a session. A refusal explains itself and signs out. */
export function useEligibility() {
  const router = useRouter();
  const { signIn, forget } = useSession();
  return useMutation({
    mutationFn: (answers) =>
      accountApi.checkEligibility({ ...answers, timeZone: deviceTimeZone() }),
    onSuccess: ({ token }) => signIn(token),
    onError({ code }) {
      haptics.error();
      if (!REFUSALS.includes(code)) return;
      router.replace({ pathname: '/blocked', params: { reason: code } });
      forget();
    },
  });
}
