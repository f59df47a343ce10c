import fc from 'fast-check';

import { choosePreviousDataAction, type SignInContext } from './previousData';

const GUEST_SIGN_UP: SignInContext = {
  previousAccount: null,
  login: { email: 'a@example.com', isNewAccount: true },
  hasRecords: true,
  isGuestLogSeparate: false,
};
const EXISTING_LOGIN = { email: 'a@example.com', isNewAccount: false };

test.each<[string, Partial<SignInContext>, string]>([
  ['a guest signs up', {}, 'move'],
  ['a guest signs in', { login: EXISTING_LOGIN }, 'ask'],
  ['a guest without records signs in', { login: EXISTING_LOGIN, hasRecords: false }, 'move'],
  ['the guest log was kept separate', { isGuestLogSeparate: true }, 'ask'],
  ['another address follows an expired session', { previousAccount: { email: 'b@x.io' } }, 'leave'],
  ['the same address has a new account', { previousAccount: { email: 'a@example.com' } }, 'ask'],
  ['the account was deleted', { previousAccount: { email: null, isDeleted: true } }, 'ask'],
  [
    'two Apple accounts have no address',
    { previousAccount: { email: null }, login: { email: null, isNewAccount: true } },
    'leave',
  ],
])('when %s', (_name, overrides, expectedAction) => {
  expect(choosePreviousDataAction({ ...GUEST_SIGN_UP, ...overrides })).toBe(expectedAction);
});

const emails = fc.constantFrom('a@example.com', 'b@example.com', null);
const contexts = fc.record({
  previousAccount: fc.option(fc.record({ email: emails, isDeleted: fc.boolean() })),
  login: fc.record({ email: emails, isNewAccount: fc.boolean() }),
  hasRecords: fc.boolean(),
  isGuestLogSeparate: fc.boolean(),
});

test('never erases records without asking', () => {
  fc.assert(
    fc.property(
      contexts,
      (context) => choosePreviousDataAction({ ...context, hasRecords: true }) !== 'erase',
    ),
  );
});

test('never moves data that was kept separate without asking', () => {
  fc.assert(
    fc.property(
      contexts,
      (context) => choosePreviousDataAction({ ...context, isGuestLogSeparate: true }) !== 'move',
    ),
  );
});
