import { router, useGlobalSearchParams, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { needsTelling, useNotices } from '@/hooks/useNotices';
import { useOpenNotice } from '@/hooks/useOpenNotice';
import { socket } from '@/src/api/socket';
import { claimUnannounced } from '@/src/services/announcedNotices';
import { MATCHES_PATH } from '@/src/utils/matches';
import { isAboutScreen, kindOf } from '@/src/utils/noticeKinds';

import PushPrompt from './PushPrompt';

function bannerFor(notice, open) {
  const { icon, tone } = kindOf(notice);
  return { icon, tone, title: notice.title, message: notice.body, onPress: () => open(notice) };
}

/** Several that come together share a banner, or each would replace the last before it was read. */
const bannerForAll = ([newest, ...others]) => ({
  icon: 'notifications',
  title: newest.title,
  message: `And ${others.length} more, waiting in Matches.`,
  onPress: () => router.navigate(MATCHES_PATH),
});

/** Announces each notice once, whether it comes by socket, by push or from the stored list. */
export default function NoticeBanners() {
  const { user } = useSession();
  const { notifier } = useServices();
  const { unread, markRead, refetch } = useNotices();
  const showToast = useToast();
  const open = useOpenNotice();
  const isAppActive = useIsAppActive();
  const pathname = usePathname();
  const { tab } = useGlobalSearchParams();

  const announce = useEffectEvent(async (notices) => {
    if (!user || !isAppActive || notices.length === 0) return;
    const isOnScreen = (notice) => isAboutScreen(notice, pathname, tab);
    const news = (await claimUnannounced(user.id, notices.filter(needsTelling))).filter(
      (notice) => kindOf(notice).isResult || !isOnScreen(notice),
    );
    if (news.length === 0) return;
    showToast({
      ...(news.length === 1 ? bannerFor(news[0], open) : bannerForAll(news)),
      actionLabel: news.every(isOnScreen) ? undefined : 'Open',
    });
  });

  useEffect(() => socket.subscribe('notice:new', (notice) => announce([notice])), []);

  useEffect(
    () =>
      notifier?.onReceive((notice) => {
        announce([notice]);
        refetch();
      }),
    [notifier, refetch],
  );

  useEffect(() => {
    announce(unread);
  }, [unread, isAppActive]);

  useEffect(() => {
    const seen = unread.filter((notice) => isAboutScreen(notice, pathname, tab));
    if (isAppActive && seen.length > 0) markRead(seen.map(({ id }) => id));
  }, [unread, pathname, tab, isAppActive, markRead]);

  return <PushPrompt />;
}
