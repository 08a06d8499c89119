import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Button, Note } from '@/components/ui';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useSignUpAnswers } from '@/hooks/useSignUpAnswers';
import { useWizardPlace } from '@/hooks/useWizardPlace';
import { haptics } from '@/src/utils/haptics';

import ChoiceStep from './ChoiceStep';
import HobbyTrail from './HobbyTrail';
import PhotosStep, { PHOTOS_STEP } from './PhotosStep';
import ProgressHeader from './ProgressHeader';
import { changesFor, hobbyQuestions, isAbout, poseQuestions } from './questions';
import RulesStep from './RulesStep';
import TextStep from './TextStep';

// The house rules come before the numbered steps.
const RULES = -1;

function placeToResume(steps) {
  const firstOpen = steps.findIndex(({ answer }) => !answer);
  return firstOpen === 0 ? RULES : firstOpen;
}

/** A choice moves on while it is saved. Typed text waits, since the server may refuse it. */
export default function Wizard({ own, questionnaire }) {
  const { answers, hasUnsaved, choose, save, saving, finishing } = useSignUpAnswers(own.answers);
  const [drafts, setDrafts] = useState({});
  const steps = [...poseQuestions(questionnaire, answers, drafts), PHOTOS_STEP];
  const { place, isLeaving, goTo, moveOn, moveOnAfterTap } = useWizardPlace(placeToResume(steps));
  const step = steps[place];
  const prompt = step?.prompt;

  const back = place === RULES ? undefined : () => goTo(place - 1);
  useHardwareBack(back);

  useEffect(() => {
    if (prompt) AccessibilityInfo.announceForAccessibility(prompt);
  }, [prompt]);

  function finish() {
    finishing.mutate(undefined, {
      onSuccess: () => haptics.success(),
      // An answer changed on another device can leave a question open.
      onError(error) {
        const open = steps.findIndex((question) => isAbout(error, question));
        if (open === -1) return;
        finishing.reset();
        goTo(open);
      },
    });
  }

  if (place === RULES) return <RulesStep onAgree={moveOn} />;

  const header = <ProgressHeader steps={steps} place={place} back={back} />;

  if (step === PHOTOS_STEP) {
    return (
      <PhotosStep
        header={header}
        photos={own.photos}
        limit={questionnaire.limits.photos}
        finishing={finishing}
        onFinish={finish}
      />
    );
  }

  // Refused text is explained under its own field.
  const isRefusal = steps.some((other) => other.kind === 'text' && isAbout(saving.error, other));
  const failure = saving.error && !isRefusal && (
    <Note
      tone="error"
      title="Not saved yet, but nothing is lost"
      action={
        hasUnsaved && (
          <Button compact variant="secondary" label="Try again" onPress={() => save()} />
        )
      }
    >
      {saving.error.message}
    </Note>
  );

  if (step.kind === 'text') {
    return (
      <TextStep
        key={step.key}
        header={header}
        question={step}
        saving={saving}
        submitLabel="Continue"
        footer={failure}
        onDraft={(changes) => setDrafts({ ...drafts, ...changes })}
        onAnswer={(text) =>
          text === step.answer ? moveOn() : save(changesFor(step, text, answers), moveOn)
        }
      />
    );
  }

  const hobbies = hobbyQuestions(steps);
  const isRevisit = Boolean(step.chosen) && !isLeaving;
  return (
    <ChoiceStep
      key={step.key}
      header={header}
      question={step}
      below={hobbies.includes(step) && <HobbyTrail questions={hobbies} />}
      footer={failure || (isRevisit && <Button label="Continue" onPress={moveOn} />)}
      onAnswer={(option) => {
        choose(changesFor(step, option, answers));
        moveOnAfterTap();
      }}
    />
  );
}
