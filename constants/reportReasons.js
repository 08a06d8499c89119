/** Why a member can be reported, by the server's key. */
export const REPORT_REASONS = {
  no_show: { label: 'No-show', detail: 'Or a last-minute cancellation' },
  abuse: { label: 'Abuse', detail: 'Insults, threats or slander' },
  sexual: { label: 'Sexual content', detail: 'In a message, an answer or their profile' },
  solicitation: { label: 'Solicitation', detail: 'Recruiting, selling or asking for money' },
  personal_info: { label: 'Personal information', detail: 'Posting theirs or someone else’s' },
  other: { label: 'Something else', detail: 'Tell us in the note' },
};
