import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import DiscardGuard from '@/components/navigation/DiscardGuard';
import ChoiceStep from '@/components/signup/ChoiceStep';
import { changesFor, isAbout, poseQuestions } from '@/components/signup/questions';
import TextStep from '@/components/signup/TextStep';
import { Button, ConfirmDialog, Note } from '@/components/ui';
import { useGoBack } from '@/hooks/useGoBack';
import { useSaveAndReturn } from '@/hooks/useSaveAndReturn';
import { profileApi } from '@/src/api/profile';

/** Changes one answer. A new hobby in place of the favourite's is saved with a new favourite. */
export default function AnswerEditor({ own, questionnaire }) {
  const { key } = useLocalSearchParams();
  const goBack = useGoBack();
  const [changes, setChanges] = useState({});
  const [drafts, setDrafts] = useState({});
  const [needsFavourite, setNeedsFavourite] = useState(false);
  const [isAskingAboutBio, setAskingAboutBio] = useState(false);

  const shapesBio = questionnaire.questions.some((question) => question.key === key);
  const saving = useSaveAndReturn(
    profileApi.saveAnswers,
    shapesBio && !own.bioEdited ? 'Saved, and your bio is up to date.' : 'Saved.',
  );

  const question = poseQuestions(questionnaire, { ...own.answers, ...changes }, drafts).find(
    (posed) => posed.key === (needsFavourite ? 'favourite' : key),
  );
  if (!question) return <Redirect href="/account/profile/answers" />;

  function answer(value) {
    const given = changesFor(question, value, own.answers);
    const answers = needsFavourite ? { ...changes, ...given } : given;
    const isSame = Object.keys(answers).every((name) => answers[name] === own.answers[name]);
    setChanges(answers);

    if (question.kind === 'choice' && !isSame && own.answers[key] === own.answers.favouriteOf) {
      setDrafts({ favouriteOf: value });
      setNeedsFavourite(true);
    } else if (isSame && saving.isIdle) goBack();
    else if (shapesBio && own.bioEdited) setAskingAboutBio(true);
    else saving.mutate({ answers });
  }

  function settleBio(replaceEditedBio) {
    setAskingAboutBio(false);
    saving.mutate({ answers: changes, replaceEditedBio });
  }

  const isTyped = question.kind === 'text';
  const isRetyped = isTyped && !['', own.answers[question.key]].includes(question.text);
  const failure = saving.error && !(isTyped && isAbout(saving.error, question)) && (
    <Note tone="error" title="That wasn’t saved">
      {saving.error.message}
    </Note>
  );

  return (
    <>
      {isTyped ? (
        <TextStep
          back
          question={question}
          subtitle={needsFavourite && 'Your last favourite was about the hobby you’re replacing.'}
          saving={saving}
          submitLabel="Save"
          footer={failure}
          onDraft={(typed) => setDrafts({ ...drafts, ...typed })}
          onAnswer={answer}
        />
      ) : (
        <ChoiceStep
          back
          question={question}
          footer={
            (saving.isPending || saving.isError) && (
              <>
                {failure}
                <Button
                  label={saving.isPending ? 'Saving' : 'Try again'}
                  busy={saving.isPending}
                  onPress={() => saving.mutate(saving.variables)}
                />
              </>
            )
          }
          onAnswer={answer}
        />
      )}
      <ConfirmDialog
        visible={isAskingAboutBio}
        icon="sparkles"
        title="Rewrite your bio to match?"
        message="You edited your bio, and a new one would replace your wording. Your answer is saved either way."
        confirmLabel="Write a new bio"
        cancelLabel="Keep my bio"
        onConfirm={() => settleBio(true)}
        onCancel={() => settleBio(false)}
      />
      <DiscardGuard when={(needsFavourite || isRetyped) && !saving.isSuccess} />
    </>
  );
}
