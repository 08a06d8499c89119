import { useEffect, useEffectEvent, useState } from 'react';

import { useConnection } from '@/contexts/ConnectionContext';
import { useSession } from '@/contexts/SessionContext';
import { profileApi } from '@/src/api/profile';

import { useProfileChange } from './useProfileChange';

/**
 * The wizard's answers: those `stored` on the server, under any that it has yet to confirm.
 * Each save carries all that are unconfirmed, so the next one makes up for one that failed.
 */
export function useSignUpAnswers(stored) {
  const { refresh } = useSession();
  const { isOffline } = useConnection();
  const [unsaved, setUnsaved] = useState(null);
  const saving = useProfileChange(profileApi.saveAnswers);

  const finishing = useProfileChange(async () => {
    if (unsaved) await profileApi.saveAnswers({ answers: unsaved });
    const own = await profileApi.finish();
    await refresh();
    return own;
  });

  function save(changes, onSaved) {
    // Only the latest call's callback runs, and by then nothing is outstanding.
    const onSuccess = () => {
      setUnsaved(null);
      onSaved?.();
    };
    saving.mutate({ answers: { ...unsaved, ...changes } }, { onSuccess });
  }

  function choose(changes) {
    setUnsaved({ ...unsaved, ...changes });
    save(changes);
  }

  const catchUp = useEffectEvent(() => unsaved && saving.isError && save());
  useEffect(() => {
    if (!isOffline) catchUp();
  }, [isOffline]);

  return {
    answers: { ...stored, ...unsaved },
    hasUnsaved: Boolean(unsaved),
    choose,
    save,
    saving,
    finishing,
  };
}
