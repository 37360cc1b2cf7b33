/** The writes that can wait for a connection. Each is safe to send twice. */
export const WRITES = [
  'postSos',
  'markSafe',
  'postReport',
  'confirmReport',
  'flagReport',
  'withdrawReport',
  'block',
  'unblock',
  'removeFriend',
  'saveDeparturePoint',
  'deleteDeparturePoint',
  'saveItinerary',
  'deleteItinerary',
  'updateMe',
  'postFeedback',
] as const;
export type WriteName = (typeof WRITES)[number];
