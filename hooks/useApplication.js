import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '@/src/api/queryKeys';
import { verificationApi } from '@/src/api/verification';

export const useApplication = () =>
  useQuery({ queryKey: queryKeys.account('verification'), queryFn: verificationApi.get });
