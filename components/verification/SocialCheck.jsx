import { Keyboard } from 'react-native';

import { Button, Field } from '@/components/ui';
import { useApplicationChange } from '@/hooks/useApplicationChange';
import { verificationApi } from '@/src/api/verification';

import CheckCard from './CheckCard';
import SocialCode from './SocialCode';

/** Takes the `url` of a social profile, and shows its `code` once the server has it. */
export default function SocialCheck({ url, code, onChange }) {
  const { mutate, reset, isPending, error } = useApplicationChange(verificationApi.linkSocial);

  function link() {
    Keyboard.dismiss();
    mutate(url, { onSuccess: ({ socialUrl }) => onChange(socialUrl) });
  }

  return (
    <CheckCard
      icon="at"
      title="Social account"
      explanation="Any public profile of yours will do. Other members never see it."
      isReady={Boolean(code)}
    >
      <Field
        label="Profile address"
        value={url}
        placeholder="instagram.com/you"
        error={error?.message}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={(typed) => {
          onChange(typed);
          if (error) reset();
        }}
        onSubmitEditing={link}
      />
      {code ? (
        <SocialCode code={code}>
          Put this code in that profile’s bio, so our reviewer can tell it’s yours. You can remove
          it once you’re approved.
        </SocialCode>
      ) : (
        <Button
          compact
          variant="secondary"
          icon="link"
          label="Link account"
          busy={isPending}
          needsConnection
          onPress={link}
        />
      )}
    </CheckCard>
  );
}
