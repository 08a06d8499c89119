import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { datesApi } from '@/src/api/dates';
import { haptics } from '@/src/utils/haptics';
import { describeInstant, fromWallTime, toWallTime } from '@/src/utils/restaurantTime';
import { serverClock } from '@/src/utils/serverClock';

import { useMatchAction } from './useMatchAction';

const DAY_MS = 24 * 60 * 60 * 1000;
const DINNER_TIME = '19:00';

/** Dinner tomorrow where the partner likes to meet, or the agreed plan whose booking failed. */
function firstSuggestion({ partner, proposal }, { areas, earliest }) {
  const agreed = proposal?.state === 'booking_failed' && proposal.startAt > earliest && proposal;
  const wanted = agreed ? agreed.restaurant.area : partner.area;
  const area = areas.find(({ key }) => key === wanted.key) ?? areas[0];
  if (agreed) return { area, ...toWallTime(agreed.startAt, area.timeZone) };
  return { area, ...toWallTime(serverClock.now() + DAY_MS, area.timeZone), time: DINNER_TIME };
}

function checkStart(startAt, { earliest, latest }, zone) {
  if (!startAt) return 'Choose a day and a time.';
  if (startAt < earliest) return `Choose a time after ${describeInstant(earliest, zone).text}.`;
  if (startAt > latest) return `Choose a time before ${describeInstant(latest, zone).text}.`;
  return null;
}

/** A proposal in the making: its `area`, `date` and `time`, and the restaurants that suit them. */
export function useDatePlan(match, options) {
  const [plan, setPlan] = useState(() => firstSuggestion(match, options));
  const startAt = fromWallTime(plan, plan.area.timeZone);
  const timeError = checkStart(startAt, options, plan.area.timeZone);

  const search = { matchId: match.id, area: plan.area.key, startAt };
  const restaurants = useQuery({
    queryKey: ['restaurants', search],
    queryFn: () => datesApi.restaurants(search),
    enabled: !timeError,
  });
  const chosen = restaurants.data?.find(
    ({ placeId, openNow }) => placeId === plan.placeId && openNow !== false,
  );

  const sending = useMatchAction(match.id, {
    mutationFn: () => datesApi.propose(match.id, { placeId: plan.placeId, startAt }),
    onSuccess() {
      haptics.success();
    },
  });

  function change(changes) {
    setPlan((current) => ({ ...current, ...changes }));
    if (sending.isError) sending.reset();
  }

  const isReady = !timeError && Boolean(chosen);
  return { ...plan, startAt, timeError, restaurants, chosen, isReady, change, sending };
}
