/** The rooms that sockets are addressed by. */
export const ROOM = {
  user: (userId: string): string => `user:${userId}`,
  session: (sessionId: string): string => `session:${sessionId}`,
  /** Those who have blocked this author. */
  blocking: (authorId: string): string => `blocking:${authorId}`,
  resort: (resortId: string): string => `resort:${resortId}`,
  /** Sockets whose blocks are not known yet. */
  notReady: 'not-ready',
  /** Sockets that have not narrowed down to one resort. */
  everyResort: 'every-resort',
};
