import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { limits } from './limits';
import { boothFee, formatMoney, parseAmount, percentOf, plainAmount, splitCents } from './money';

const anyAmount = fc.integer({ min: 0, max: limits.amountCents });

describe('typed money', () => {
  it.each([
    ['25', 2500],
    ['25.', 2500],
    ['.5', 50],
    ['$12.5', 1250],
    ['4,5', 450],
    ['12,50', 1250],
    ['19.99', 1999],
    ['1,200', 120000],
    ['1,200.50', 120050],
    ['1.200,50', 120050],
    [' 1 200,50 € ', 120050],
    ['9,999,999.99', 999999999],
    ['  ', null],
  ])('reads %j as %j', (typed, cents) => expect(parseAmount(typed)).toEqual({ ok: true, cents }));

  it.each([
    ['-5', /negative/],
    ['12.345', /such as/],
    ['1.2.3', /such as/],
    ['abc', /such as/],
    ['.', /such as/],
    ['0,500', /such as/],
    ['12 50', /such as/],
    ['1e3', /such as/],
    ['10000000', /9,999,999.99/],
  ])('refuses %j', (typed, message) =>
    expect(parseAmount(typed)).toEqual({ ok: false, message: expect.stringMatching(message) }),
  );

  it('reads back every amount that it writes', () => {
    fc.assert(
      fc.property(anyAmount, (cents) => {
        expect(parseAmount(plainAmount(cents))).toEqual({ ok: true, cents });
        expect(parseAmount(formatMoney(cents, 'GBP'))).toEqual({ ok: true, cents });
      }),
      { seed: 1 },
    );
  });

  it('gives whole cents within the limit, or a message, for any text', () => {
    const keypad = fc.string({ unit: fc.constantFrom(...'0123456789.,$- e') });
    fc.assert(
      fc.property(fc.oneof(keypad, fc.string({ unit: 'binary' })), (typed) => {
        const amount = parseAmount(typed);
        const cents = amount.ok ? (amount.cents ?? 0) : 0;
        expect(Number.isInteger(cents) && cents >= 0 && cents <= limits.amountCents).toBe(true);
      }),
      { seed: 2, numRuns: 3000 },
    );
  });

  it('writes thousands and losses', () => {
    expect([120050, -300, 5].map((cents) => formatMoney(cents, 'USD'))).toEqual([
      '$1,200.50',
      '−$3.00',
      '$0.05',
    ]);
  });
});

describe('fees', () => {
  it('rounds each percentage half up on its own', () => {
    const booth = { commissionPct: 10, cardFeePct: 3 };
    expect([boothFee(1995, booth, false), boothFee(1995, booth, true)]).toEqual([200, 260]);
    expect(percentOf(115, 10)).toBe(12);
    expect(percentOf(200, 2.75)).toBe(6);
  });

  it('never takes more than the price', () => {
    expect(boothFee(100, { commissionPct: 100, cardFeePct: 3 }, true)).toBe(100);
  });
});

describe('splitting a lot', () => {
  it('gives the odd cents to the first finds', () => {
    expect(splitCents(10000, [1, 1, 1])).toEqual([3334, 3333, 3333]);
    expect(splitCents(25010, Array(40).fill(1))).toEqual([...Array(10).fill(626), ...Array(30).fill(625)]);
  });

  it('adds up to the total, with each share within a cent of exact', () => {
    const weights = fc.array(anyAmount, { minLength: 1 }).filter((list) => list.some(Boolean));
    fc.assert(
      fc.property(anyAmount, weights, (total, prices) => {
        const shares = splitCents(total, prices);
        const allPrices = prices.reduce((a, b) => a + b);
        expect(shares.reduce((a, b) => a + b)).toBe(total);
        shares.forEach((share, i) =>
          expect(Math.abs(share - (total * prices[i]!) / allPrices)).toBeLessThan(1.001),
        );
      }),
      { seed: 3 },
    );
  });
});
