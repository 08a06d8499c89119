import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { membershipApi } from '@/src/api/membership';
import { queryKeys } from '@/src/api/queryKeys';

import { useDeadline } from './useDeadline';

const queryKey = queryKeys.account('membership');

/**
 * The server's word on the membership as a `query`; `billing`, which is null while purchases are
 * not open; and `confirm()`, which has the server ask the store and resolves to what it learnt.
 */
export function useMembership() {
  const queryClient = useQueryClient();
  const services = useServices();
  const { refresh } = useSession();
  const query = useQuery({ queryKey, queryFn: membershipApi.get });
  const membership = query.data;
  const billing = membership?.purchasesOpen ? services.billing : null;

  const { mutate, mutateAsync: confirm } = useMutation({
    mutationFn: membershipApi.refresh,
    onSuccess(confirmed) {
      queryClient.setQueryData(queryKey, confirmed);
      refresh();
    },
  });

  // Renewal is switched on and off in the store, and the server hears of it only by asking.
  const { data: inStore } = useQuery({
    queryKey: ['billing', 'status'],
    queryFn: () => billing.getStatus(),
    enabled: Boolean(billing),
  });
  const isOutOfStep = Boolean(billing && inStore) && inStore.autoRenew !== membership.autoRenew;
  useEffect(() => {
    if (isOutOfStep) mutate();
  }, [isOutOfStep, inStore, mutate]);

  useDeadline(membership?.tier === 'paid' ? membership.currentPeriodEnd : null, query.refetch);

  return { query, billing, confirm };
}
