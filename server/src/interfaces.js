import { signInPageRoutes } from './accounts/pages/routes.js';
import { accountRoutes } from './accounts/routes.js';
import { cardRoutes } from './cards/routes.js';
import { chatEvents, chatRoutes } from './chat/routes.js';
import { askBookingService, chaseBookings } from './dates/booking.js';
import { dateRoutes } from './dates/routes.js';
import { runDueWork } from './flows/dueWork.js';
import { flowRoutes } from './flows/routes.js';
import { membershipRoutes } from './membership/routes.js';
import { moderationRoutes } from './moderation/routes.js';
import { pushNotice } from './notices/notify.js';
import { noticeRoutes } from './notices/routes.js';
import { pickRoutes } from './picks/routes.js';
import { removeFiles } from './platform/files.js';
import { profileRoutes } from './profiles/routes.js';
import { askScreening, mailDecision } from './screening/decisions.js';
import { screeningRoutes } from './screening/routes.js';

// Every way into the server: HTTP routes, socket events and queued jobs.

const healthRoute = {
  method: 'GET',
  path: '/health',
  access: 'unmetered',
  async handle({ db }) {
    await db.query('SELECT 1');
    return { status: 'ok' };
  },
};

export const routes = [
  healthRoute,
  ...signInPageRoutes,
  ...accountRoutes,
  ...profileRoutes,
  ...screeningRoutes,
  ...membershipRoutes,
  ...noticeRoutes,
  ...pickRoutes,
  ...cardRoutes,
  ...chatRoutes,
  ...dateRoutes,
  ...flowRoutes,
  ...moderationRoutes,
];

export const events = {
  ping: { access: 'applicantOrMember', handle: ({ clock }) => ({ serverTime: clock.now() }) },
  ...chatEvents,
};

export const tasks = {
  runDueWork,
  removeFiles,
  askScreening,
  mailDecision,
  pushNotice,
  askBookingService,
  chaseBookings,
};

export const crontab = '* * * * * runDueWork ?max=1';
