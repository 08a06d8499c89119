export const hoursFromNow = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();

/** The reply of `GET /me` at a step. */
export const buildMe = (step = 'member', overrides) => ({
  step,
  user:
    step === 'eligibility'
      ? null
      : {
          id: 'me',
          role: step === 'review' ? 'reviewer' : 'member',
          status: ['suspended', 'expelled', 'left'].includes(step) ? step : 'approved',
          email: 'aki@example.com',
          timeZone: 'Asia/Tokyo',
        },
  membership: { tier: 'free', plan: null, currentPeriodEnd: null, autoRenew: false },
  limits: { message: 1000, reportNote: 500, rejectionReason: 500 },
  ...overrides,
});

export const buildProfile = (nickname = 'Hana', overrides) => ({
  id: `user-${nickname}`,
  nickname,
  age: 29,
  bio: `A trail by day and a novel by night, says ${nickname}.`,
  photos: [`/photos/${nickname}-1`, `/photos/${nickname}-2`],
  badges: ['age_verified', 'social_verified'],
  area: { key: 'ebisu', label: 'Ebisu' },
  hobbies: [
    { key: 'yoga', label: 'Yoga', shared: false },
    { key: 'hiking', label: 'Hiking', shared: true },
    { key: 'novels', label: 'Novels', shared: true },
    { key: 'cinema', label: 'Cinema', shared: false },
    { key: 'pottery', label: 'Pottery', shared: false },
  ],
  workAttitude: { key: 'team', label: 'The people I do it with', shared: false },
  cuisines: [
    { key: 'italian', label: 'Italian', shared: true },
    { key: 'thai', label: 'Thai', shared: false },
  ],
  ...overrides,
});

export const buildMatch = (nickname = 'Hana', overrides) => ({
  id: `match-${nickname}`,
  state: 'active',
  createdAt: hoursFromNow(0),
  dateDeadline: hoursFromNow(48),
  seen: true,
  needsAttention: false,
  partner: buildProfile(nickname),
  partnerAvailable: true,
  partnerPaid: false,
  cardTurn: 'start',
  unreadCount: 0,
  proposal: null,
  bookingAvailable: true,
  can: { sendCard: true, chat: false, propose: false },
  ...overrides,
});

/** The reply of `GET /picks/today`. */
export const buildPicks = (nicknames = [], overrides) => ({
  day: '2027-02-14',
  refreshAt: hoursFromNow(8),
  picks: nicknames.map((nickname) => ({
    id: `pick-${nickname}`,
    action: 'none',
    reason: `You and ${nickname} both picked hiking.`,
    profile: buildProfile(nickname),
  })),
  ...overrides,
});
