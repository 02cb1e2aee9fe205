import { card } from '#domain/schemas/booking.js';
import { check } from '#domain/schemas/common.js';
import { cardInput, formatCardNumber, formatExpiry } from './cardText';

const typedKeyByKey = (format, keys) => [...keys].reduce((text, key) => format(text + key), '');

test.each([
  ['4242424242424242', '4242 4242 4242 4242'],
  ['4242-4242 42', '4242 4242 42'],
  ['378282246310005', '3782 822463 10005'],
  ['', ''],
])('the number %p reads %p', (typed, shown) => {
  expect(formatCardNumber(typed)).toBe(shown);
  expect(typedKeyByKey(formatCardNumber, typed)).toBe(shown);
});

test.each([
  ['0429', '04/29'],
  ['429', '04/29'],
  ['4/29', '04/29'],
  ['1/29', '01/29'],
  ['1229', '12/29'],
  ['04 / 2029', '04/29'],
])('the expiry %p reads %p, typed or pasted', (typed, shown) => {
  expect(formatExpiry(typed)).toBe(shown);
  expect(typedKeyByKey(formatExpiry, typed)).toBe(shown);
});

test("a browser's autofilled month is read year first", () => {
  expect(formatExpiry('2029-04')).toBe('04/29');
});

test.each(['', '04', '04/2', '13/29'])('the expiry %p is refused', (expiry) => {
  const { faults } = check(card, cardInput({ number: '4242424242424242', expiry, cvc: '123' }));
  expect(faults[0].code).toBe('card_expiry');
});
