import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card } from '@/components/ui';
import { space } from '@/constants/theme';
import { useToast } from '@/contexts/ToastContext';
import { useMatches } from '@/hooks/useMatches';
import { useNotices } from '@/hooks/useNotices';
import { useOpenNotice } from '@/hooks/useOpenNotice';

import NoticeRow from './NoticeRow';

const SHOWN_AT_FIRST = 2;

/** Unread notices, which wait here until they are opened or dismissed. */
export default function NoticeList() {
  const { unread, markRead } = useNotices();
  const { data: matches } = useMatches();
  const open = useOpenNotice();
  const showToast = useToast();
  const [showsAll, setShowsAll] = useState(false);
  if (unread.length === 0) return null;

  const shown = showsAll ? unread : unread.slice(0, SHOWN_AT_FIRST);
  const dismiss = ({ id }) =>
    markRead([id], { onError: ({ message }) => showToast({ tone: 'error', message }) });

  return (
    <Card role="region" aria-label="Updates" style={styles.list}>
      {shown.map((notice) => (
        <NoticeRow
          key={notice.id}
          notice={notice}
          nickname={matches?.find(({ id }) => id === notice.matchId)?.partner.nickname}
          onOpen={() => open(notice)}
          onDismiss={() => dismiss(notice)}
        />
      ))}
      {shown.length < unread.length && (
        <Button
          compact
          variant="plain"
          label={`Show ${unread.length - shown.length} more`}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0, padding: space.xs, paddingLeft: space.md },
});
