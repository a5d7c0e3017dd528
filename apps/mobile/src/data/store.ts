import { combineSlices, configureStore, type Store, type UnknownAction } from '@reduxjs/toolkit';
import { localNotifications } from '../platform/local-notifications';
import { storage } from '../platform/storage';
import { forgetAnalyticsId } from './analytics';
import { api, clientEvents } from './api';
import { offline } from './connection';
import { drafts } from './drafts';
import { forgetSavedReplies } from './saved-replies';
import { session } from './session';
import { uploads } from './uploads';

const KEPT = ['session', 'drafts'] as const;

const combined = combineSlices(api, offline, session, drafts, uploads);
type State = ReturnType<typeof combined>;

/** Nothing of one customer is left for the next. */
function reducer(state: State | undefined, action: UnknownAction): State {
  const owner = state?.session?.draftOwnerId;
  const changesHands =
    session.actions.signedOut.match(action) ||
    (session.actions.signedIn.match(action) && owner && owner !== action.payload);
  return combined(changesHands && state ? { api: state.api, offline: state.offline } : state, action);
}

function forgetCustomer(): void {
  forgetSavedReplies();
  forgetAnalyticsId();
  localNotifications.clear().catch(() => undefined);
}

/** One for each launch of the app. */
export function createStore(): Store<State> {
  const store = configureStore({
    reducer,
    preloadedState: Object.fromEntries(
      KEPT.map((name) => [name, JSON.parse(storage.read(name) ?? 'null') ?? undefined]),
    ) as State,
    middleware: (defaults) =>
      defaults({ immutableCheck: false, serializableCheck: false }).concat(api.middleware),
  });
  let previous = store.getState();
  store.subscribe(() => {
    const [before, now] = [previous, store.getState()];
    previous = now;
    for (const name of KEPT) if (now[name] !== before[name]) storage.write(name, JSON.stringify(now[name]));
    if (before.session.userId && now.session.userId !== before.session.userId) {
      forgetCustomer();
      store.dispatch(api.util.resetApiState());
    }
  });
  clientEvents.onSessionEnd = () => store.dispatch(session.actions.expired());
  return store;
}
