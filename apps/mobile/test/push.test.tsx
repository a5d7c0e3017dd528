import * as fcm from '@react-native-firebase/messaging';
import { render, screen, waitFor } from '@testing-library/react-native';
import { TurboModuleRegistry } from 'react-native';
import notifee from 'react-native-notify-kit';
import { App } from '../src/app/App';
import { client } from '../src/data/api';
import { keepSession } from './steps';

jest.mock('@react-native-firebase/messaging', () => ({
  getMessaging: jest.fn(),
  getToken: jest.fn(),
  getInitialNotification: async () => null,
  onTokenRefresh: jest.fn(),
  onMessage: jest.fn(),
  onNotificationOpenedApp: jest.fn(),
}));

test('a message that both the poll and FCM deliver is shown once, and a tap opens it', async () => {
  // The library's own mock lacks it.
  notifee.setNotificationConfig = jest.fn();
  const { get } = TurboModuleRegistry;
  jest
    .spyOn(TurboModuleRegistry, 'get')
    .mockImplementation((name) => (name === 'NativeRNFBTurboMessaging' ? {} : get(name)));
  const { call } = client;
  const calls = jest
    .spyOn(client, 'call')
    .mockImplementation((name, ...rest) =>
      name === 'getAppServices' ? Promise.resolve({ push: 'fcm', analytics: null }) : call(name, ...rest),
    );

  const email = `push-${Math.random()}@example.test`;
  const session = await call('register', { email, password: 'correct horse', name: 'Pat Buyer' });
  await client.startSession(
    await call('staffSignIn', { email: 'owner@demo.test', password: 'demo-password' }),
  );
  await call('grantCredit', { id: session.user.id, amountCents: 500, reason: 'Welcome' });
  await keepSession(session);
  const [{ id, title, body }] = (await call('listNotifications', {})).items;
  const shownIds = () => notifee.displayNotification.mock.calls.map(([shown]) => shown.id);

  // With no token to be had, the first launch polls.
  fcm.getToken.mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE')).mockResolvedValue(email);
  const firstLaunch = await render(<App />);
  await waitFor(() => expect(shownIds()).toEqual([id]));
  await firstLaunch.unmount();

  await render(<App />);
  await waitFor(() => expect(fcm.onMessage).toHaveBeenCalled());
  expect(calls).toHaveBeenCalledWith('registerDevice', expect.objectContaining({ token: email }));
  const [, deliver] = fcm.onMessage.mock.lastCall;
  for (const messageId of [id, 'next', 'next'])
    await deliver({ data: { id: messageId }, notification: { title, body } });
  expect(shownIds()).toEqual([id, 'next']);

  fcm.onNotificationOpenedApp.mock.lastCall[1]({ data: { id } });
  expect(await screen.findByText(title)).toBeOnTheScreen();
  await waitFor(async () => expect((await call('listNotifications', {})).unread).toBe(0));
});
