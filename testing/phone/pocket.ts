function factoryFresh() {
  return {
    /** The options of the running location task, by its name. */
    tasks: new Map<string, object>(),
    /** How many more jobs Android 16 would run for the app. */
    jobsLeft: Infinity,
    always: {isGranted: false, answer: false, timesAsked: 0},
    notificationsAllowed: false,
    notificationAnswer: true,
    /** Every notification shown, and those that still are. */
    notified: [] as {title: string; body: string}[],
    tray: new Map<string, object>(),
    /** `mute` is Android's engine after the app was swiped away: it says nothing, and reports nothing. */
    speechEngine: 'working' as 'working' | 'failing' | 'mute',
    spoken: [] as string[],
    /** The language that the engine last spoke in. */
    voice: '',
    audio: {mode: null as object | null, isActive: false},
    hasSmsApp: true,
    composed: [] as {number: string; text: string}[],
  };
}

/** What the phone does for guidance and SOS, as the mocked libraries record it. It outlives a restart of the app. */
export const pocket = factoryFresh();

export function resetPocket() {
  Object.assign(pocket, factoryFresh());
}
