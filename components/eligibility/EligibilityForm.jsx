import { useState } from 'react';

import { Button, ChoiceGroup, DateTimeField, Note, WizardFrame } from '@/components/ui';
import { useSession } from '@/contexts/SessionContext';
import { useEligibility } from '@/hooks/useEligibility';
import { formatDate, fromCalendarDate, toCalendarDate } from '@/src/utils/dates';
import { serverClock } from '@/src/utils/serverClock';

const EARLIEST_BIRTH_DATE = '1900-01-01';
const PICKER_OPENS_AT = '1995-01-01';

const RELATIONSHIP_STATUSES = [
  { key: 'single', label: 'Single' },
  { key: 'dating', label: 'Dating someone' },
  { key: 'married', label: 'Married' },
];

const WHEN_MISSING = {
  birthDate: 'Please enter your date of birth.',
  relationshipStatus: 'Please choose one.',
};

export default function EligibilityForm() {
  const { signOut } = useSession();
  const { mutate, reset, isPending, error } = useEligibility();
  const [answers, setAnswers] = useState({ birthDate: '', relationshipStatus: '' });
  const [hasTried, setTried] = useState(false);
  const { birthDate, relationshipStatus } = answers;

  const bind = (field) => ({
    value: answers[field],
    error:
      (hasTried && !answers[field] && WHEN_MISSING[field]) ||
      (error?.field === field && error.message),
    onChange(value) {
      setAnswers({ ...answers, [field]: value });
      if (error) reset();
    },
  });

  function submit() {
    setTried(true);
    if (birthDate && relationshipStatus) mutate(answers);
  }

  // Spelt out, since a swapped day and month could never be put right.
  const spelt =
    birthDate >= EARLIEST_BIRTH_DATE ? `${formatDate(fromCalendarDate(birthDate))}. ` : '';

  return (
    <WizardFrame
      back={signOut}
      stepLabel="Before we begin"
      title="Two quick things"
      subtitle="Sumire is for single adults who are looking for a relationship."
      footer={
        <>
          {error && !(error.field in answers) && <Note tone="error">{error.message}</Note>}
          <Button label="Continue" busy={isPending} needsConnection onPress={submit} />
        </>
      }
    >
      <DateTimeField
        label="Date of birth"
        hint={`${spelt}It must match your ID and can’t be changed later. Others see only your age.`}
        min={EARLIEST_BIRTH_DATE}
        max={toCalendarDate(new Date(serverClock.now()))}
        opensAt={PICKER_OPENS_AT}
        {...bind('birthDate')}
      />
      <ChoiceGroup
        label="Relationship status"
        options={RELATIONSHIP_STATUSES}
        {...bind('relationshipStatus')}
      />
    </WizardFrame>
  );
}
