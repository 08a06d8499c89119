import { useQuery } from '@tanstack/react-query';

import { profileApi } from '@/src/api/profile';

import { useOwnProfile } from './useOwnProfile';

/** One's own profile and the questionnaire behind it, as one query of `{ own, questionnaire }`. */
export function useProfileForm() {
  const own = useOwnProfile();
  const questionnaire = useQuery({
    queryKey: ['questionnaire'],
    queryFn: profileApi.questionnaire,
    staleTime: Infinity,
  });

  return {
    data: own.data && questionnaire.data && { own: own.data, questionnaire: questionnaire.data },
    error: own.error ?? questionnaire.error,
    refetch: () => Promise.all([own.refetch(), questionnaire.refetch()]),
  };
}
