import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
} from 'expo-iap';
import { createListeners } from '../listeners';
import { readStoreSettings } from '../storeSettings';
import { withTimeLimit } from '../timeLimit';
import type { Billing, StoreAnswer } from './billing';

export const QUERY_LIMIT_MS = 15_000;
/** The player may be typing a password or a card number. */
export const SHEET_LIMIT_MS = 3 * 60_000;
/** A request that returns nothing is followed by an event that says why. */
const EVENT_WAIT_MS = 3000;

const UNAVAILABLE: StoreAnswer = { status: 'unavailable' };
const CANCELLED: StoreAnswer = { status: 'cancelled' };
const PENDING: StoreAnswer = { status: 'pending' };

const proId = () => readStoreSettings().proProductId;
const isRevoked = (purchase: Purchase) =>
  'revocationDateIOS' in purchase && Boolean(purchase.revocationDateIOS);
const isAcknowledged = (purchase: Purchase) =>
  'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
const codeOf = (error: unknown) => (error as { code?: unknown } | null)?.code;

/** Pro on the App Store and Google Play. Nothing starts until the first call. */
export function createStoreBilling(): Billing {
  const updates = createListeners<StoreAnswer>();
  const finishedIds = new Set<string>();
  let listening = false;
  let connection: Promise<unknown> | null = null;
  /** The App Store does not list a purchase that waits for a parent's approval. */
  let deferred = false;

  function connect(): Promise<unknown> {
    if (!listening) {
      purchaseUpdatedListener(async (purchase) => updates.tell(answerFor([purchase]) ?? (await check())));
      listening = true;
    }
    connection ??= initConnection();
    return connection;
  }

  /** Any failure drops the connection, so that the next call makes a new one. */
  async function ask<Result>(question: () => Promise<Result>, limitMs = QUERY_LIMIT_MS): Promise<Result> {
    try {
      await withTimeLimit(connect(), QUERY_LIMIT_MS);
      return await withTimeLimit(question(), limitMs);
    } catch (error) {
      connection = null;
      throw error;
    }
  }

  async function finish(purchase: Purchase): Promise<void> {
    if (isAcknowledged(purchase) || finishedIds.has(purchase.id)) return;
    finishedIds.add(purchase.id);
    // If this fails, the next check delivers the purchase again.
    await ask(() => finishTransaction({ purchase, isConsumable: false })).catch(() =>
      finishedIds.delete(purchase.id),
    );
  }

  function answerFor(purchases: Purchase[]): StoreAnswer | null {
    const ofPro = purchases.filter((purchase) => purchase.productId === proId() && !isRevoked(purchase));
    const paid = ofPro.find(({ purchaseState }) => purchaseState === 'purchased');
    if (paid) {
      deferred = false;
      return { status: 'owned', finish: () => finish(paid) };
    }
    if (ofPro.some(({ purchaseState }) => purchaseState === 'pending')) return PENDING;
    return ofPro.length > 0 ? UNAVAILABLE : null;
  }

  function getPrice(): Promise<string | null> {
    return ask(() => fetchProducts({ skus: [proId()], type: 'in-app' })).then(
      (products) => products?.[0]?.displayPrice ?? null,
      () => null,
    );
  }

  async function check(): Promise<StoreAnswer> {
    const answer = await ask(() => getAvailablePurchases()).then(answerFor, () => UNAVAILABLE);
    if (answer) return answer;
    // Both stores answer from a cache, so an empty list proves nothing while they are out of reach.
    if ((await getPrice()) === null) return UNAVAILABLE;
    return deferred ? PENDING : { status: 'notOwned' };
  }

  async function checkOr(otherwise: StoreAnswer): Promise<StoreAnswer> {
    const answer = await check();
    return answer.status === 'notOwned' ? otherwise : answer;
  }

  async function answerForError(error: unknown): Promise<StoreAnswer> {
    switch (codeOf(error)) {
      case ErrorCode.UserCancelled:
        return CANCELLED;
      case ErrorCode.DeferredPayment:
        deferred = true;
        return PENDING;
      case ErrorCode.Pending:
        return PENDING;
      case ErrorCode.AlreadyOwned:
      case ErrorCode.DuplicatePurchase:
        return checkOr(UNAVAILABLE);
      default:
        return UNAVAILABLE;
    }
  }

  /** The outcome comes as the request's result, as an event, or as both in either order. */
  async function openPurchaseSheet(): Promise<StoreAnswer> {
    const stops: (() => void)[] = [];
    const byEvent = new Promise<StoreAnswer>((resolve) => {
      const errors = purchaseErrorListener((error) => resolve(answerForError(error)));
      stops.push(() => errors.remove(), updates.add(resolve));
    });
    const byResult = requestPurchase({
      type: 'in-app',
      request: { apple: { sku: proId() }, google: { skus: [proId()] } },
    }).then(
      (result) => answerFor([result ?? []].flat()) ?? withTimeLimit(byEvent, EVENT_WAIT_MS),
      answerForError,
    );
    try {
      return await withTimeLimit(Promise.race([byEvent, byResult]), SHEET_LIMIT_MS);
    } catch {
      return checkOr(CANCELLED);
    } finally {
      stops.forEach((stop) => stop());
    }
  }

  return {
    getPrice,
    check,
    buyPro: async () => ((await getPrice()) === null ? UNAVAILABLE : openPurchaseSheet()),
    restore: () => ask(restorePurchases, SHEET_LIMIT_MS).then(check, answerForError),
    onUpdate: updates.add,
  };
}
