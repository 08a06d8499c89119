import { useQuery } from '@tanstack/react-query';

import { profileApi } from '@/src/api/profile';
import { queryKeys } from '@/src/api/queryKeys';

export const useOwnProfile = () =>
  useQuery({ queryKey: queryKeys.account('profile'), queryFn: profileApi.get });
