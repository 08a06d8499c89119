import { useEffect, useEffectEvent } from 'react';

import { useToast } from '@/contexts/ToastContext';
import { haptics } from '@/src/utils/haptics';

import { useGoBack } from './useGoBack';
import { useProfileChange } from './useProfileChange';

/** A profile change that, once saved, shows `message` and closes its screen. */
export function useSaveAndReturn(mutationFn, message) {
  const toast = useToast();
  const goBack = useGoBack();
  const change = useProfileChange(mutationFn);

  const leave = useEffectEvent(() => {
    haptics.success();
    toast({ tone: 'success', message });
    goBack();
  });
  // Left to an effect, so that the screen's DiscardGuard has stood down by then.
  useEffect(() => {
    if (change.isSuccess) leave();
  }, [change.isSuccess]);

  return change;
}
