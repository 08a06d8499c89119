import { router } from 'expo-router';

import { EmptyState, QueryState, Screen } from '@/components/ui';
import { usePicks } from '@/hooks/usePicks';
import { useShortScreen } from '@/hooks/useShortScreen';
import { formatDay, fromCalendarDate } from '@/src/utils/dates';

import DayDone from './DayDone';
import Deck from './Deck';
import NextRefresh from './NextRefresh';

const openPick = (pick) => router.navigate(`/member/pick/${pick.id}`);

export default function Today() {
  const query = usePicks();
  const compact = useShortScreen();
  const today = query.data;
  const eyebrow = today && formatDay(fromCalendarDate(today.day));

  if (today?.picks.some(({ action }) => action === 'none')) {
    return <Deck {...today} eyebrow={eyebrow} compact={compact} onOpen={openPick} />;
  }

  return (
    <Screen narrow eyebrow={eyebrow ?? 'Sumire'} title="Today">
      <QueryState query={query}>
        {({ picks, refreshAt }) =>
          picks.length > 0 ? (
            <DayDone picks={picks} refreshAt={refreshAt} compact={compact} onOpen={openPick} />
          ) : (
            <EmptyState
              title="Nobody new today"
              message="Everyone is screened before they join, so some days are quiet. We’ll look again in the morning."
            >
              <NextRefresh refreshAt={refreshAt} />
            </EmptyState>
          )
        }
      </QueryState>
    </Screen>
  );
}
