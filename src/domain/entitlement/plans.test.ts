import { getYearlySavingPercent } from './plans';

test.each([
  { monthlyPrice: 2.99, yearlyPrice: 19.99, expected: 44 },
  { monthlyPrice: 480, yearlyPrice: 2900, expected: 49 },
  { monthlyPrice: 3, yearlyPrice: 28.8, expected: 20 },
  { monthlyPrice: 2, yearlyPrice: 24, expected: 0 },
  { monthlyPrice: 2, yearlyPrice: 30, expected: 0 },
])(
  '$yearlyPrice a year saves $expected percent over $monthlyPrice a month',
  ({ monthlyPrice, yearlyPrice, expected }) => {
    const plans = [
      { id: 'yearly', price: yearlyPrice },
      { id: 'monthly', price: monthlyPrice },
    ];

    expect(getYearlySavingPercent(plans)).toBe(expected);
  },
);

test('no saving is claimed without a monthly plan', () => {
  expect(getYearlySavingPercent([{ id: 'yearly', price: 19.99 }])).toBe(0);
});
