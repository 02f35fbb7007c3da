import { runInThisContext } from 'node:vm';
import * as fc from 'fast-check';
import { entitlementSchema, FREE_ENTITLEMENT as FREE } from './record';
import {
  AD_GAP_MS,
  adsHidden,
  maySave,
  mayShowInterstitial,
  withNoFutureAds,
  withShareCompleted,
} from './rules';

const HOUR = 3_600_000;
const WEEK = 168 * HOUR;
const START = Date.UTC(2027, 0, 1);
const moment = fc.integer({ min: START, max: START + 104 * WEEK });
const record = fc.record({
  proOwned: fc.boolean(),
  perkExpiresAt: fc.option(moment),
  lastAdShownAt: fc.option(moment),
  lastAdClosedAt: fc.option(moment),
});

test('the perk hides ads up to its last millisecond, and Pro always', () => {
  const perk = { ...FREE, perkExpiresAt: START };
  expect([adsHidden(FREE, START), adsHidden(perk, START - 1), adsHidden(perk, START)]).toEqual([
    false,
    true,
    false,
  ]);
  expect(adsHidden({ ...perk, proOwned: true }, START + WEEK)).toBe(true);
});

test('the tenth set is free and the eleventh is not', () => {
  expect([9, 10, 12].map((count) => maySave(FREE, START, count))).toEqual([true, false, false]);
});

test('hidden ads mean no limit and no interstitial', () => {
  fc.assert(
    fc.property(record, moment, fc.nat(1000), (stored, now, count) => {
      fc.pre(adsHidden(stored, now));
      expect(maySave(stored, now, count)).toBe(true);
      expect(mayShowInterstitial(stored, now, Infinity)).toBe(false);
    }),
  );
});

describe.each(['UTC', 'America/New_York', 'Europe/Berlin', 'Australia/Lord_Howe'])(
  'a share in %s',
  (zone) => {
    // Jest's own process.env is a copy, which dates do not follow.
    const { env } = runInThisContext('process');
    const ownZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    beforeAll(() => void (env.TZ = zone));
    afterAll(() => void (env.TZ = ownZone));

    test('adds a week to the later of now and the expiry, and changes nothing else', () => {
      fc.assert(
        fc.property(record, moment, (before, now) => {
          const { perkExpiresAt } = withShareCompleted(before, now);
          const from = Math.max(now, before.perkExpiresAt ?? 0);
          expect(Math.abs(perkExpiresAt - from - WEEK)).toBeLessThanOrEqual(HOUR);
          expect(withShareCompleted(before, now)).toEqual({ ...before, perkExpiresAt });
        }),
      );
    });

    test('ends at the same time of day, over each change of daylight saving', () => {
      const lengths = new Set();
      for (let day = 1; day <= 365; day++) {
        const now = new Date(2027, 0, day, 18, 40).getTime();
        const { perkExpiresAt } = withShareCompleted(FREE, now);
        expect(perkExpiresAt).toBe(new Date(2027, 0, day + 7, 18, 40).getTime());
        lengths.add(perkExpiresAt - now);
      }
      expect(lengths.size).toBe(zone === 'UTC' ? 1 : 3);
    });
  },
);

test.each(['lastAdShownAt', 'lastAdClosedAt'])('the gap runs from %s', (field) => {
  const stored = { ...FREE, [field]: START };
  expect(mayShowInterstitial(stored, START + AD_GAP_MS - 1, Infinity)).toBe(false);
  expect(mayShowInterstitial(stored, START + AD_GAP_MS, Infinity)).toBe(true);
});

test('a clock set back delays the next ad by five minutes at most', () => {
  fc.assert(
    fc.property(record, moment, (stored, now) => {
      const mended = withNoFutureAds({ ...stored, proOwned: false, perkExpiresAt: null }, now);
      expect(mayShowInterstitial(mended, now + AD_GAP_MS, AD_GAP_MS)).toBe(true);
    }),
  );
});

test('ads are five real minutes apart, whatever happens to the clock or the app', () => {
  const step = fc.record({
    waitMs: fc.nat(2 * AD_GAP_MS),
    clockJumpMs: fc.oneof(fc.constant(0), fc.integer({ min: -WEEK, max: WEEK })),
    restart: fc.boolean(),
  });
  let shownInAll = 0;
  fc.assert(
    fc.property(fc.array(step, { maxLength: 40, size: 'max' }), (steps) => {
      let [stored, realMs, offsetMs, quietSince, lastAdMs] = [FREE, 0, START, 0, -Infinity];
      for (const { waitMs, clockJumpMs, restart } of steps) {
        if (restart)
          [stored, quietSince] = [entitlementSchema.parse(JSON.parse(JSON.stringify(stored))), realMs];
        realMs += waitMs;
        offsetMs += clockJumpMs;
        const now = realMs + offsetMs;
        stored = withNoFutureAds(stored, now);
        if (!mayShowInterstitial(stored, now, realMs - quietSince)) continue;
        expect(realMs - lastAdMs).toBeGreaterThanOrEqual(AD_GAP_MS);
        [stored, quietSince, lastAdMs] = [{ ...stored, lastAdShownAt: now }, realMs, realMs];
        shownInAll += 1;
      }
    }),
  );
  expect(shownInAll).toBeGreaterThan(100);
});

test('a stored time that no date can show is refused', () => {
  expect(entitlementSchema.safeParse({ proOwned: false, perkExpiresAt: 1e99 }).success).toBe(false);
});
