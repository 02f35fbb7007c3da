// expo-iap's own JavaScript runs here, with its checks and error codes. Only its native side is a stand-in.
import { ErrorCode } from 'expo-iap';
import native from 'expo-iap/build/ExpoIapModule';
import { Platform } from 'react-native';
import { readStoreSettings } from '../storeSettings';
import { createStoreBilling, QUERY_LIMIT_MS, SHEET_LIMIT_MS } from './storeBilling';

jest.mock('expo-iap/build/ExpoIapModule', () => {
  const module = {};
  return { __esModule: true, default: module, getNativeModule: () => module, NATIVE_ERROR_CODES: {} };
});

const { proProductId } = readStoreSettings();
const never = () => new Promise(() => undefined);
const failing = (code) => () => Promise.reject(Object.assign(new Error(code), { code }));

let listeners, billing;
let transactions = 0;
const emit = (name, payload) =>
  listeners.filter((entry) => entry.name === name).forEach(({ hear }) => hear(payload));

describe.each(['ios', 'android'])('on %s', (platform) => {
  const finishCall = platform === 'ios' ? 'finishTransaction' : 'acknowledgePurchaseAndroid';

  function purchase(fields = {}) {
    const id = String(++transactions);
    return {
      id,
      transactionId: id,
      productId: proProductId,
      purchaseState: 'purchased',
      purchaseToken: `token-${id}`,
      store: platform === 'ios' ? 'apple' : 'google',
      quantity: 1,
      isAutoRenewing: false,
      transactionDate: 1,
      ...fields,
    };
  }

  async function statusAfter(ms, asking) {
    await jest.advanceTimersByTimeAsync(ms);
    return (await asking).status;
  }

  beforeEach(() => {
    jest.useFakeTimers();
    jest.replaceProperty(Platform, 'OS', platform);
    listeners = [];
    Object.assign(native, {
      addListener(name, hear) {
        listeners.push({ name, hear });
        return { remove: () => (listeners = listeners.filter((entry) => entry.hear !== hear)) };
      },
      initConnection: jest.fn(async () => true),
      fetchProducts: jest.fn(async () => [{ id: proProductId, platform, displayPrice: '4,99 €' }]),
      getAvailableItems: jest.fn(async () => []),
      requestPurchase: jest.fn(async () => [purchase()]),
      syncIOS: jest.fn(async () => true),
      [finishCall]: jest.fn(async () => true),
    });
    billing = createStoreBilling();
  });
  afterEach(() => jest.useRealTimers());

  test('starts nothing until asked, listens before it connects, and gives the local price', async () => {
    expect(native.initConnection).not.toHaveBeenCalled();
    native.initConnection.mockImplementation(async () => emit('purchase-updated', purchase()));
    const heard = jest.fn();
    billing.onUpdate(heard);
    expect(await billing.getPrice()).toBe('4,99 €');
    expect(heard).toHaveBeenCalledWith(expect.objectContaining({ status: 'owned' }));
  });

  test('a purchase is finished only on request, and once though it arrives twice', async () => {
    const bought = purchase();
    const answers = [];
    billing.onUpdate((answer) => answers.push(answer));
    native.requestPurchase.mockImplementation(async () => {
      emit('purchase-updated', bought);
      return platform === 'ios' ? bought : [bought];
    });
    answers.push(await billing.buyPro());
    expect(JSON.stringify(native.requestPurchase.mock.calls)).toContain(proProductId);
    expect(native[finishCall]).not.toHaveBeenCalled();
    await Promise.all(answers.map((answer) => answer.finish()));
    expect(native[finishCall].mock.calls).toEqual([
      platform === 'ios' ? [bought, false] : [bought.purchaseToken],
    ]);
  });

  test('a finish that failed is tried again after the next check', async () => {
    native.getAvailableItems.mockResolvedValue([purchase()]);
    native[finishCall].mockImplementationOnce(failing(ErrorCode.NetworkError));
    await (await billing.check()).finish();
    await (await billing.check()).finish();
    expect(native[finishCall]).toHaveBeenCalledTimes(2);
  });

  const STATUS_BY_CODE = {
    [ErrorCode.UserCancelled]: 'cancelled',
    [ErrorCode.DeferredPayment]: 'pending',
    [ErrorCode.Pending]: 'pending',
  };

  test('every error code ends a purchase, as a rejection or as a late event, and none grants Pro', async () => {
    for (const code of Object.values(ErrorCode)) {
      native.requestPurchase.mockImplementationOnce(failing(code)).mockImplementationOnce(async () => {
        setTimeout(() => emit('purchase-error', { code, message: code }), 100);
        return [];
      });
      const rejected = await statusAfter(0, createStoreBilling().buyPro());
      const byEvent = await statusAfter(100, createStoreBilling().buyPro());
      const expected = STATUS_BY_CODE[code] ?? 'unavailable';
      expect({ code, rejected, byEvent }).toEqual({ code, rejected: expected, byEvent: expected });
    }
  });

  test('already owned gives Pro', async () => {
    native.requestPurchase.mockImplementation(failing(ErrorCode.AlreadyOwned));
    native.getAvailableItems.mockResolvedValue([purchase()]);
    expect((await billing.buyPro()).status).toBe('owned');
  });

  test('a pending purchase gives Pro only when it is paid', async () => {
    native.requestPurchase.mockResolvedValue([purchase({ purchaseState: 'pending' })]);
    expect((await billing.buyPro()).status).toBe('pending');
    const heard = jest.fn();
    billing.onUpdate(heard);
    emit('purchase-updated', purchase());
    expect(heard).toHaveBeenCalledWith(expect.objectContaining({ status: 'owned' }));
  });

  test('a purchase that awaits approval stays pending, though the store does not list it', async () => {
    native.requestPurchase.mockImplementation(failing(ErrorCode.DeferredPayment));
    await billing.buyPro();
    expect((await billing.check()).status).toBe('pending');
  });

  test('a sheet that never answers ends with what the store has', async () => {
    native.requestPurchase.mockImplementation(never);
    expect(await statusAfter(SHEET_LIMIT_MS, billing.buyPro())).toBe('cancelled');
    native.getAvailableItems.mockResolvedValue([purchase()]);
    expect(await statusAfter(SHEET_LIMIT_MS, billing.buyPro())).toBe('owned');
  });

  test.each([
    ['bought while closed', {}, 'owned'],
    ['refunded', { revocationDateIOS: 2 }, 'notOwned'],
    ['of another product', { productId: 'other' }, 'notOwned'],
    ['pending', { purchaseState: 'pending' }, 'pending'],
    ['in an unknown state', { purchaseState: 'unknown' }, 'unavailable'],
    ['malformed', { quantity: 'one' }, 'unavailable'],
  ])('check and restore read a purchase that is %s', async (_, fields, status) => {
    native.getAvailableItems.mockResolvedValue([purchase(fields)]);
    expect((await billing.check()).status).toBe(status);
    expect(native.syncIOS).not.toHaveBeenCalled();
    expect((await billing.restore()).status).toBe(status);
  });

  test.each(['initConnection', 'fetchProducts', 'getAvailableItems'])(
    'if %s fails or hangs, the store is unavailable and later recovers',
    async (call) => {
      const working = native[call];
      for (native[call] of [failing(ErrorCode.NetworkError), never]) {
        expect(await statusAfter(QUERY_LIMIT_MS, billing.check())).toBe('unavailable');
        expect(await statusAfter(SHEET_LIMIT_MS, billing.restore())).toBe('unavailable');
      }
      native[call] = working;
      expect((await billing.check()).status).toBe('notOwned');
    },
  );

  test('offline there is no price and no purchase sheet', async () => {
    native.fetchProducts.mockImplementation(failing(ErrorCode.NetworkError));
    expect([await billing.getPrice(), (await billing.buyPro()).status]).toEqual([null, 'unavailable']);
    expect(native.requestPurchase).not.toHaveBeenCalled();
  });
});
