import type { StoreAnswer, StoreStatus } from '@/services/billing/billing';
import type { AppThunk } from '@/store';
import { flushStorage } from '../storage/thunks';
import { saveWaitingSet } from './saving';
import {
  proGranted,
  proNotOwned,
  purchaseLeftPending,
  selectGrantCount,
  selectStoreTask,
  storeTaskChanged,
  type StoreTask,
} from './slice';

const applyAnswer =
  (answer: StoreAnswer): AppThunk<Promise<void>> =>
  async (dispatch) => {
    if (answer.status === 'pending') dispatch(purchaseLeftPending());
    if (answer.status === 'notOwned') dispatch(proNotOwned());
    if (answer.status !== 'owned') return;
    dispatch(proGranted());
    dispatch(saveWaitingSet());
    if (await dispatch(flushStorage('entitlement'))) void answer.finish();
  };

const askStore =
  (question: StoreTask | 'check'): AppThunk<Promise<StoreStatus>> =>
  async (dispatch, getState, { billing }) => {
    const grantsBefore = selectGrantCount(getState());
    const answer = await billing[question]();
    // A purchase that completed in the meantime is newer than this answer.
    const overtaken = answer.status !== 'owned' && selectGrantCount(getState()) !== grantsBefore;
    if (overtaken) return 'owned';
    await dispatch(applyAnswer(answer));
    return answer.status;
  };

/** Finds a purchase made while the app was closed, and a refund. */
export const checkPro = () => askStore('check');

/** One at a time: a second tap resolves to null. */
export const runStoreTask =
  (task: StoreTask): AppThunk<Promise<StoreStatus | null>> =>
  async (dispatch, getState) => {
    if (selectStoreTask(getState()) !== null) return null;
    dispatch(storeTaskChanged(task));
    try {
      return await dispatch(askStore(task));
    } finally {
      dispatch(storeTaskChanged(null));
    }
  };

/** Returns a function that stops listening. */
export const listenToStore =
  (): AppThunk<() => void> =>
  (dispatch, _, { billing }) =>
    billing.onUpdate((answer) => void dispatch(applyAnswer(answer)));
