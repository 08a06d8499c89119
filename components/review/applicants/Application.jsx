import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, ChoiceRow, Note, Row, Text } from '@/components/ui';
import { useDecideApplication } from '@/hooks/useDecideApplication';

import Fact from '../Fact';
import ItemScreen from '../ItemScreen';
import { formatMoment } from '../times';
import IdentityCheck from './IdentityCheck';
import RejectDialog from './RejectDialog';
import SocialCheck from './SocialCheck';

export default function Application({ application, selection }) {
  const { mutate, reset, isPending, error } = useDecideApplication(application);
  const [checks, setChecks] = useState({ idConfirmed: false, socialConfirmed: false });
  const [isRejecting, setRejecting] = useState(false);
  const { nickname, bio } = application.profile;
  const bothTicked = checks.idConfirmed && checks.socialConfirmed;

  const decide = (decision) => mutate(decision, { onSuccess: selection.close });

  function showRejection(visible) {
    reset();
    setRejecting(visible);
  }

  const tickBox = (check, label) => (
    <ChoiceRow
      role="checkbox"
      label={label}
      selected={checks[check]}
      onPress={() => setChecks({ ...checks, [check]: !checks[check] })}
    />
  );

  const footer = (
    <>
      {error && !isRejecting && <Note tone="error">{error.message}</Note>}
      <Row wrap>
        <Text variant="caption" color="secondary" style={styles.half}>
          {bothTicked ? 'Both checks are ticked.' : 'Tick both checks to approve.'}
        </Text>
        <Row style={styles.half}>
          <Button
            label="Reject"
            variant="secondary"
            compact
            needsConnection
            disabled={isPending}
            onPress={() => showRejection(true)}
            style={styles.button}
          />
          <Button
            label="Approve"
            icon="checkmark"
            compact
            needsConnection
            disabled={!bothTicked}
            busy={isPending && !isRejecting}
            onPress={() => decide({ verdict: 'approve', ...checks })}
            style={styles.button}
          />
        </Row>
      </Row>
    </>
  );

  return (
    <ItemScreen
      selection={selection}
      title={nickname}
      subtitle={`Applied ${formatMoment(application.submittedAt)}`}
      footer={footer}
    >
      <IdentityCheck application={application}>
        {tickBox('idConfirmed', 'The ID matches the photos and the date of birth')}
      </IdentityCheck>
      <SocialCheck application={application}>
        {tickBox('socialConfirmed', 'The code is on that profile')}
      </SocialCheck>
      <Card title="Profile">
        <Fact label="Nickname">{nickname}</Fact>
        <Fact label="Bio">{bio}</Fact>
      </Card>
      <RejectDialog
        visible={isRejecting}
        nickname={nickname}
        busy={isPending}
        error={error}
        onReject={(reason) => decide({ verdict: 'reject', reason })}
        onCancel={() => showRejection(false)}
      />
    </ItemScreen>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexBasis: 240 },
  button: { flex: 1 },
});
