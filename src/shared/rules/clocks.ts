/**
 * A phone's clock may be wrong, but it still measures spans well. So a write
 * tells the server how old it is (`ageMs`), never when it was made.
 */
export function ageOfWrite(writtenAt: number, sendingAt: number): number {
  return Math.max(0, Math.round(sendingAt - writtenAt));
}

/** What to add to the phone's clock to get the server's. */
export function clockOffsetMs(serverTime: string, phoneNow: number): number {
  return Date.parse(serverTime) - phoneNow;
}
