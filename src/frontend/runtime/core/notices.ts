import {createStore, type StoreApi} from 'zustand';

interface Notice {
  text: string;
  tone: 'info' | 'success' | 'warning' | 'danger';
}

export interface Notices {
  store: StoreApi<{notice: Notice | null}>;
  /** Shown for a few seconds. Anything that the user must not miss belongs in a screen instead. */
  show(text: string, tone?: Notice['tone']): void;
  dismiss(): void;
}

export function createNotices(): Notices {
  const store = createStore<{notice: Notice | null}>(() => ({notice: null}));
  return {
    store,
    show: (text, tone = 'success') => store.setState({notice: {text, tone}}),
    dismiss: () => store.setState({notice: null}),
  };
}
