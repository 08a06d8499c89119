import { Redirect, useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';

import DiscardGuard from '@/components/navigation/DiscardGuard';
import { Button, ChoiceGroup, Field, Note, Screen } from '@/components/ui';
import { REPORT_REASONS } from '@/constants/reportReasons';
import { useSession } from '@/contexts/SessionContext';
import { useSendReport } from '@/hooks/useSendReport';
import { countCharacters } from '@/src/utils/characters';

const REASONS = Object.entries(REPORT_REASONS).map(([key, reason]) => ({ key, ...reason }));

export default function ReportForm() {
  const { targetId, name } = useLocalSearchParams();
  const { mutate, isPending, isSuccess, error } = useSendReport(targetId);
  const limit = useSession().limits.reportNote;
  const [reason, setReason] = useState(null);
  const [note, setNote] = useState('');
  const [hasTried, setTried] = useState(false);
  const scrollRef = useRef(null);
  const noteLength = countCharacters(note);
  const problem = hasTried && !reason ? 'Please choose what happened.' : error?.message;

  if (!targetId) return <Redirect href="/member/matches" />;

  function send() {
    setTried(true);
    if (noteLength > limit) scrollRef.current.scrollToEnd();
    else if (reason) mutate({ reason, note });
  }

  return (
    <Screen
      back="/member/matches"
      title={name ? `Report ${name}` : 'Report this member'}
      scrollRef={scrollRef}
      footer={
        <>
          {problem && <Note tone="error">{problem}</Note>}
          <Button
            label="Send report"
            busy={isPending || isSuccess}
            needsConnection
            onPress={send}
          />
        </>
      }
    >
      <Note icon="lock-closed" title="They won’t be told who reported them">
        Reporting ends any match or date between you, and you won’t be shown to each other again.
      </Note>
      <ChoiceGroup label="What happened?" options={REASONS} value={reason} onChange={setReason} />
      <Field
        label="Note (optional)"
        hint="Only our reviewers read this."
        multiline
        limit={limit}
        value={note}
        onChangeText={setNote}
      />
      <DiscardGuard when={noteLength > 0 && !isSuccess} />
    </Screen>
  );
}
