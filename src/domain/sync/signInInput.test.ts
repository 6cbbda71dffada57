import { normalizeEmail, readCode } from './signInInput';

test.each([' Trader@Example.COM ', 'ｔｒａｄｅｒ＠ｅｘａｍｐｌｅ．ｃｏｍ'])(
  'the address "%s" is normalized',
  text => {
    expect(normalizeEmail(text)).toBe('trader@example.com');
  },
);

test.each([
  '123 456',
  '123-456\n',
  '１２３４５６',
  '१२३४५६',
  'Your code is 123456. It works for 10 minutes.',
])('the pasted text %j gives its code', text => {
  expect(readCode(text, '')).toBe('123456');
});

test('a code pasted after typed digits replaces them', () => {
  expect(readCode('98123 456', '98')).toBe('123456');
});

test('a seventh typed digit is ignored', () => {
  expect(readCode('1234567', '123456')).toBe('123456');
});
