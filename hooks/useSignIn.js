import { useMutation } from '@tanstack/react-query';

import { useSession } from '@/contexts/SessionContext';
import { openSignInPage, redeemSignIn } from '@/src/api/hostedSignIn';

/** Mutate with `{ intent }` to open the sign-in page, or with what it `returned` by a link. */
export function useSignIn() {
  const { signIn } = useSession();
  return useMutation({
    async mutationFn({ intent, returned }) {
      const result = returned ?? (await openSignInPage(intent));
      if (result) await signIn(await redeemSignIn(result));
    },
  });
}
