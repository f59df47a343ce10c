import { formatConfidence, isLowConfidence } from './confidence';

test.each([
  [0.399, true],
  [0.4, false],
])('isLowConfidence(%d) is %s', (confidence, expected) => {
  expect(isLowConfidence(confidence)).toBe(expected);
});

test.each([
  [0.05, '5%'],
  [0.399, '39%'],
  [0.4, '40%'],
  [0.716, '72%'],
  [0.999, '99%'],
])('%d is shown as %s', (confidence, expected) => {
  expect(formatConfidence(confidence)).toBe(expected);
});
