import { Avatar, Button, EmptyState, QueryState, Text } from '@/components/ui';
import { useApplicantQueue } from '@/hooks/useApplicantQueue';
import { useQueueSelection } from '@/hooks/useQueueSelection';

import Console from '../Console';
import ItemScreen from '../ItemScreen';
import QueueRow from '../QueueRow';
import Application from './Application';

function NoLongerWaiting({ query, selection }) {
  return (
    <ItemScreen selection={selection}>
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon="checkmark-done-outline"
            title="No longer waiting"
            message="This application has been decided, or the applicant has withdrawn it."
          >
            <Button label="Carry on with the queue" variant="secondary" onPress={selection.close} />
          </EmptyState>
        )}
      </QueryState>
    </ItemScreen>
  );
}

export default function Applicants() {
  const query = useApplicantQueue();
  const { applications = [], total = 0 } = query.data ?? {};
  const selection = useQueueSelection(applications);
  const application = applications.find(({ id }) => id === selection.openId);
  const unlisted = total - applications.length;

  return (
    <Console
      title="Applicants"
      query={query}
      selection={selection}
      rows={applications.map(({ id, profile, submittedAt }) => (
        <QueueRow
          key={id}
          id={id}
          selection={selection}
          leading={<Avatar profile={profile} />}
          title={profile.nickname}
          at={submittedAt}
        />
      ))}
      more={
        unlisted > 0 && (
          <Text variant="caption" color="quiet" centered>
            {unlisted} more will follow as these are decided.
          </Text>
        )
      }
      empty={
        <EmptyState
          title="Nobody is waiting"
          message="New applications appear here by themselves, the oldest first."
        />
      }
    >
      {application ? (
        <Application key={application.id} application={application} selection={selection} />
      ) : (
        <NoLongerWaiting query={query} selection={selection} />
      )}
    </Console>
  );
}
