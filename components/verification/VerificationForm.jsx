import { useRef, useState } from 'react';

import DiscardGuard from '@/components/navigation/DiscardGuard';
import { Button, Note, Screen, Text } from '@/components/ui';
import { useApplicationChange } from '@/hooks/useApplicationChange';
import { verificationApi } from '@/src/api/verification';
import { haptics } from '@/src/utils/haptics';

import IdCheck from './IdCheck';
import SocialCheck from './SocialCheck';

async function sendApplication(idSides) {
  await verificationApi.uploadId(idSides);
  return verificationApi.submit();
}

/** Both checks. The ID stays on the device until the application is submitted. */
export default function VerificationForm({ application, ...frame }) {
  const scrollRef = useRef(null);
  const [typedUrl, setTypedUrl] = useState(null);
  const [idSides, setIdSides] = useState({});
  const [hasTried, setTried] = useState(false);
  const { mutate, isPending, error } = useApplicationChange(sendApplication);

  const url = typedUrl ?? application.socialUrl ?? '';
  const isLinked = url === application.socialUrl;
  const missing =
    (!isLinked && 'Link your social account first.') ||
    (!idSides.front && 'Add a photo of the front of your ID first.');
  const problem = (hasTried && missing) || error?.message;

  function showWhatIsMissing() {
    haptics.error();
    if (isLinked) scrollRef.current.scrollToEnd();
    else scrollRef.current.scrollTo({ y: 0 });
  }

  function submit() {
    setTried(true);
    if (missing) showWhatIsMissing();
    else mutate(idSides);
  }

  return (
    <Screen
      {...frame}
      scrollRef={scrollRef}
      footer={
        <>
          {Boolean(problem) && <Note tone="error">{problem}</Note>}
          <Button label="Submit for review" busy={isPending} needsConnection onPress={submit} />
        </>
      }
    >
      <Text variant="small" color="secondary">
        Everyone you meet on Sumire has passed these two checks.
      </Text>
      <SocialCheck url={url} code={isLinked && application.socialCode} onChange={setTypedUrl} />
      <IdCheck sides={idSides} isMissing={hasTried && !idSides.front} onChange={setIdSides} />
      <DiscardGuard when={Boolean(idSides.front || idSides.back || (url && !isLinked))} />
    </Screen>
  );
}
