import { Stack } from 'expo-router';

import { stackOptions } from '@/components/navigation/stackOptions';
import NoticeBanners from '@/components/notices/NoticeBanners';
import MatchSheet from '@/components/today/MatchSheet';
import { useTimeZoneSync } from '@/hooks/useTimeZoneSync';

export default function MemberLayout() {
  useTimeZoneSync();
  return (
    <>
      <Stack screenOptions={stackOptions} />
      <MatchSheet />
      <NoticeBanners />
    </>
  );
}
