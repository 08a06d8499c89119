import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '@/src/api/queryKeys';
import { settingsApi } from '@/src/api/settings';

export const TOPICS_KEY = queryKeys.account('notifications');

export const useNotificationTopics = () =>
  useQuery({ queryKey: TOPICS_KEY, queryFn: settingsApi.topics });
