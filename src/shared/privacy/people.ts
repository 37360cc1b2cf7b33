/** Whether a route's end of this kind is a person, and so tells where they are. */
export function isPersonKind(kind: string): kind is 'friend' | 'sos' {
  return kind === 'friend' || kind === 'sos';
}
