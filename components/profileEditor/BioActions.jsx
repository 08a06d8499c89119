import { useRouter } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ConfirmDialog, Note, Row } from '@/components/ui';
import { space } from '@/constants/theme';
import { useProfileChange } from '@/hooks/useProfileChange';
import { profileApi } from '@/src/api/profile';
import { haptics } from '@/src/utils/haptics';

export default function BioActions({ bioEdited }) {
  const router = useRouter();
  const [isAsking, setAsking] = useState(false);
  const { mutate, isPending, error } = useProfileChange(profileApi.rewriteBio);

  function rewrite(replaceEditedBio) {
    haptics.choice();
    setAsking(false);
    // The bio may have been edited on another device, which only the server knows.
    mutate({ replaceEditedBio }, { onError: ({ code }) => setAsking(code === 'bio_edited') });
  }

  return (
    <View style={styles.actions}>
      {error && error.code !== 'bio_edited' && <Note tone="error">{error.message}</Note>}
      <Row wrap>
        <Button
          compact
          variant="secondary"
          icon="sparkles"
          label="Write it another way"
          busy={isPending}
          needsConnection
          onPress={() => (bioEdited ? setAsking(true) : rewrite(false))}
          style={styles.button}
        />
        <Button
          compact
          variant="secondary"
          icon="create-outline"
          label="Edit"
          aria-label="Edit bio"
          onPress={() => router.push('/account/profile/bio')}
          style={styles.button}
        />
      </Row>
      <ConfirmDialog
        visible={isAsking}
        icon="sparkles"
        title="Replace the bio you edited?"
        message="We’ll write a new one from your answers, and your own wording will be gone."
        confirmLabel="Write a new bio"
        cancelLabel="Keep my bio"
        onConfirm={() => rewrite(true)}
        onCancel={() => setAsking(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: space.sm },
  button: { flexGrow: 1, paddingHorizontal: space.md },
});
