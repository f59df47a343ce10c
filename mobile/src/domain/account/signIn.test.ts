import fc from 'fast-check';

import { extractLoginCode, formatRetryDelay, hasEmailSyntax, normalizeEmail } from './signIn';

test.each([
  '048291',
  ' 048 291 ',
  '048-291',
  '０４８２９１',
  'Within 10 minutes enter 048291.',
  '0482917',
])('extracts the code from "%s"', (text) => expect(extractLoginCode(text)).toBe('048291'));

test('any text gives at most six digits', () => {
  const property = fc.property(fc.string({ unit: 'grapheme' }), (text) =>
    /^\d{0,6}$/.test(extractLoginCode(text)),
  );
  fc.assert(property, { seed: 4 });
});

test('case and surrounding spaces of an address are ignored', () => {
  expect(normalizeEmail(' Ada@Example.COM\n')).toBe('ada@example.com');
});

test.each(['ada+fish@mail.example.com', 'jörg@bücher.example'])(
  'accepts the address %s',
  (email) => {
    expect(hasEmailSyntax(email)).toBe(true);
  },
);

test.each(['', 'ada', 'ada@example', 'ada@example,com', 'a da@example.com', 'ada@example..com'])(
  'refuses the address "%s"',
  (email) => expect(hasEmailSyntax(email)).toBe(false),
);

test.each([
  [1, '1 second'],
  [60, '60 seconds'],
  [121, '3 minutes'],
  [86_400, '24 hours'],
])('formats a delay of %i seconds as %s', (seconds, expected) => {
  expect(formatRetryDelay(seconds)).toBe(expected);
});
