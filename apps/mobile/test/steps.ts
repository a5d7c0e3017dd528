import { configure, fireEvent, screen } from '@testing-library/react-native';
import { client } from '../src/data/api';
import { storage } from '../src/platform/storage';

configure({ asyncUtilTimeout: 60_000 });
// Replies from a real server arrive outside act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
// Lets the store's last batched update fire before Jest removes its timers.
afterAll(() => new Promise((resolve) => setTimeout(resolve, 500)));

export const tap = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

/** The app's next launch is signed in. */
export async function keepSession(session) {
  await client.startSession(session);
  storage.write('session', JSON.stringify({ userId: session.user.id }));
}

export const signInAs = async (email) =>
  keepSession(await client.call('signIn', { email, password: 'demo-password' }));
