import { buildPhoneUrl } from './buildPhoneUrl';

it.each([
  ['06-1234 5678', 'tel:0612345678'],
  ['(020) 123.45.67', 'tel:0201234567'],
  ['+31 (0)6 12345678', 'tel:+31612345678'],
  ['0031 (0)6 12345678', 'tel:0031612345678'],
  ['(0)6 12345678', 'tel:0612345678'],
])('converts %s to %s', (phone, expectedUrl) => {
  expect(buildPhoneUrl(phone)).toBe(expectedUrl);
});
