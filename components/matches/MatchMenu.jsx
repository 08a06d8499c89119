import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { ConfirmDialog, IconButton, ListRow, Sheet } from '@/components/ui';
import { useUnmatch } from '@/hooks/useUnmatch';

export default function MatchMenu({ match }) {
  const { partner, proposal } = match;
  const [shown, setShown] = useState(null);
  const unmatch = useUnmatch(match);
  const dateWarning = proposal?.can.cancel ? ' Your date will be cancelled.' : '';

  function close() {
    setShown(null);
    unmatch.reset();
  }

  function report() {
    close();
    router.push({
      pathname: '/member/report',
      params: { targetId: partner.id, name: partner.nickname },
    });
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More" onPress={() => setShown('menu')} />
      <Sheet visible={shown === 'menu'} title={partner.nickname} onClose={close}>
        <View>
          <ListRow
            icon="flag-outline"
            label="Report"
            detail="Tell a reviewer, in confidence"
            needsConnection
            onPress={report}
          />
          <ListRow
            danger
            icon="heart-dislike-outline"
            label="Unmatch"
            detail="End this match for good"
            needsConnection
            onPress={() => setShown('unmatch')}
          />
        </View>
      </Sheet>
      <ConfirmDialog
        danger
        visible={shown === 'unmatch'}
        icon="heart-dislike-outline"
        title={`Unmatch ${partner.nickname}?`}
        message={`You won’t see each other on Sumire again, and your cards and chat will close.${dateWarning} They’ll only see that the match has ended.`}
        confirmLabel="Unmatch"
        cancelLabel="Keep the match"
        needsConnection
        busy={unmatch.isPending}
        error={unmatch.error?.message}
        onConfirm={unmatch.mutate}
        onCancel={close}
      />
    </>
  );
}
