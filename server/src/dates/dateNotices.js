import { notify, retractNotices } from '../notices/notify.js';

const OUTDATED_BY_DATE_NEWS = [
  'match_expiring',
  'proposal_received',
  'proposal_declined',
  'proposal_accepted',
  'date_unreserved',
  'booking_confirmed',
  'booking_failed',
  'date_cancelled',
];

/** Only the latest word on a date stays unread, so nobody finds "booked" beside "cancelled". */
export async function tellOfDate(ctx, match, userIds, kind) {
  await retractNotices(ctx, { matchId: match.id, userId: userIds, kind: OUTDATED_BY_DATE_NEWS });
  await notify(ctx, userIds, kind, match.id);
}
