import { useState } from 'react';
import { Keyboard } from 'react-native';

import DiscardGuard from '@/components/navigation/DiscardGuard';
import { Button, Field, Screen } from '@/components/ui';
import { useKeyboardShown } from '@/hooks/useKeyboardShown';
import { useSaveAndReturn } from '@/hooks/useSaveAndReturn';
import { profileApi } from '@/src/api/profile';
import { countCharacters } from '@/src/utils/characters';

export default function BioEditor({ own: { profile }, questionnaire: { limits } }) {
  const [typed, setTyped] = useState(null);
  const saving = useSaveAndReturn(profileApi.editBio, 'Your bio is saved.');
  const text = typed ?? profile.bio;
  const isChanged = text !== profile.bio;
  // A shorter box keeps the counter in sight above the keyboard.
  const rows = useKeyboardShown() ? 7 : 12;

  function save() {
    Keyboard.dismiss();
    saving.mutate(text);
  }

  return (
    <Screen
      back
      title="Edit your bio"
      footer={
        <Button
          label="Save"
          busy={saving.isPending}
          disabled={!isChanged || countCharacters(text) > limits.bio}
          needsConnection
          onPress={save}
        />
      }
    >
      <Field
        label="Your bio"
        hideLabel
        multiline
        rows={rows}
        autoFocus
        value={text}
        limit={limits.bio}
        hint="Once you’ve edited it, we’ll ask before writing over it."
        error={saving.error?.message}
        onChangeText={(next) => {
          setTyped(next);
          if (saving.error) saving.reset();
        }}
      />
      <DiscardGuard when={isChanged && !saving.isSuccess} />
    </Screen>
  );
}
