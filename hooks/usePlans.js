import { useQuery } from '@tanstack/react-query';

/** The store's offers. Nothing is asked without a `billing`. */
export const usePlans = (billing) =>
  useQuery({
    queryKey: ['billing', 'plans'],
    queryFn: () => billing.getPlans(),
    enabled: Boolean(billing),
  });
