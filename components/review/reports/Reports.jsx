import { useLocalSearchParams, useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Button, EmptyState, SegmentedTabs } from '@/components/ui';
import { space } from '@/constants/theme';
import { useQueueSelection } from '@/hooks/useQueueSelection';
import { useReportQueue } from '@/hooks/useReportQueue';

import Console from '../Console';
import QueueRow from '../QueueRow';
import ReportBadges from './ReportBadges';
import ReportDetail from './ReportDetail';
import { ERASED_NAME } from './wording';

const VIEWS = [
  {
    key: 'open',
    label: 'Open',
    empty: {
      title: 'No open reports',
      message: 'New ones appear here by themselves: automatic suspensions on top, then the oldest.',
    },
  },
  {
    key: 'suspended',
    label: 'Suspended',
    empty: {
      title: 'Nobody is suspended',
      message: 'Reports on a suspended member stay here until they are reinstated or expelled.',
    },
  },
  {
    key: 'decided',
    label: 'Decided',
    empty: {
      title: 'Nothing decided yet',
      message: 'Reports move here once they are acted on or dismissed.',
    },
  },
];

export default function Reports() {
  const router = useRouter();
  const params = useLocalSearchParams();
  const view = VIEWS.find(({ key }) => key === params.view) ?? VIEWS[0];
  const query = useReportQueue(view.key);
  const reports = query.data?.reports ?? [];
  // A list kept from an earlier visit may begin with a report that has since moved on.
  const selection = useQueueSelection(query.isFetching ? [] : reports);
  const { openId } = selection;

  return (
    <Console
      title="Reports"
      query={query}
      selection={selection}
      filters={
        <SegmentedTabs
          tabs={VIEWS}
          value={view.key}
          onChange={(key) => router.setParams({ view: key, id: undefined })}
        />
      }
      rows={reports.map((report) => (
        <QueueRow
          key={report.id}
          id={report.id}
          selection={selection}
          title={report.targetNickname ?? ERASED_NAME}
          at={report.createdAt}
        >
          <ReportBadges report={report} style={styles.badges} />
        </QueueRow>
      ))}
      more={
        query.hasNextPage && (
          <Button
            label="Show more"
            variant="plain"
            compact
            needsConnection
            busy={query.isFetchingNextPage}
            onPress={() => query.fetchNextPage()}
          />
        )
      }
      empty={<EmptyState {...view.empty} />}
    >
      <ReportDetail
        key={openId}
        selection={selection}
        offersNext={
          selection.isSideBySide && reports.length > 0 && reports.every(({ id }) => id !== openId)
        }
      />
    </Console>
  );
}

const styles = StyleSheet.create({
  badges: { marginTop: space.sm },
});
