import { URI } from 'otpauth';
import { expect, onTestFinished, test } from 'vitest';
import { refusal } from './callers';
import { testShop } from './test-shop';

const shop = testShop({ env: { RATE_LIMITS: 'on' } });

test('a real shop enrolls an authenticator, takes each code once, and stops guessing', async () => {
  const owner = await shop.staff();
  const { email, password } = await owner.call('addStaff', {
    email: 'two@example.test',
    name: 'Operator',
    role: 'operator',
  });
  shop.shop.config.kind = 'real';
  onTestFinished(() => {
    shop.shop.config.kind = 'demo';
  });
  const signIn = (more) => shop.guest().call('staffSignIn', { email, password, ...more });

  expect(await refusal(signIn({ password: 'wrong' }))).not.toHaveProperty('enrollUri');
  const { enrollUri } = await refusal(signIn());
  const code = URI.parse(enrollUri).generate();
  expect(await signIn({ code })).toHaveProperty('accessToken');
  expect(await refusal(signIn())).toEqual({ code: 'second_factor_needed', message: expect.any(String) });
  for (let guess = 0; guess < 5; guess++)
    expect((await refusal(signIn({ code }))).code).toBe('wrong_credentials');
  expect((await refusal(signIn({ code }))).code).toBe('rate_limited');
});

test('removing a login signs it out, and the last owner stays', async () => {
  const owner = await shop.staff();
  const { id, email, password } = await owner.call('addStaff', {
    email: 'gone@example.test',
    name: 'Operator',
    role: 'operator',
  });
  const operator = await shop.staff(email, password);
  await owner.call('removeStaff', { id });
  expect((await refusal(operator.call('getStaffMe'))).code).toBe('unauthenticated');
  expect((await refusal(shop.staff(email, password))).code).toBe('wrong_credentials');
  const me = await owner.call('getStaffMe');
  expect((await refusal(owner.call('setStaffRole', { id: me.id, role: 'operator' }))).message).toBe(
    'The shop needs at least one owner.',
  );
});
