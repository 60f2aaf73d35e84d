import {
  applyExpiry,
  FREE_STATUS,
  getSubscriptionState,
  getUnlockedFeatures,
  PAID_FEATURES,
} from './subscription';

const ACTIVE_STATUS = { isSubscriber: true, expiresAt: '2027-02-14T03:00:00.000Z' };
const LAPSED_STATUS = { ...ACTIVE_STATUS, isSubscriber: false };

describe('applyExpiry', () => {
  it('keeps a subscription until expiresAt', () => {
    expect(applyExpiry(ACTIVE_STATUS, new Date('2027-02-14T02:59:59Z'))).toEqual(ACTIVE_STATUS);
  });

  it('ends a subscription at expiresAt', () => {
    expect(applyExpiry(ACTIVE_STATUS, new Date('2027-02-14T03:00:00Z'))).toEqual(LAPSED_STATUS);
  });

  it('never ends a subscription without expiresAt', () => {
    const status = { isSubscriber: true, expiresAt: null };

    expect(applyExpiry(status, new Date('2100-01-01T00:00:00Z'))).toEqual(status);
  });
});

describe.each([
  ['free', FREE_STATUS, []],
  ['active', ACTIVE_STATUS, PAID_FEATURES],
  ['lapsed', LAPSED_STATUS, []],
])('a status that is %s', (expectedState, status, expectedFeatures) => {
  it('has that state', () => {
    expect(getSubscriptionState(status)).toBe(expectedState);
  });

  it(`unlocks ${expectedFeatures.length} features`, () => {
    expect(getUnlockedFeatures(status)).toEqual(expectedFeatures);
  });
});
