import { deviceClock } from '@/services/clock';
import { createTestStore } from '@/testing/createTestStore';
import { ATTACK_CHARM, ATTACK_SUGGESTION, level, makeSavedSets } from '@/testing/sampleRecords';
import { selectNotice } from '../notices';
import { selectSavedSets } from '../savedSets/slice';
import { saveSet } from '../savedSets/thunks';
import { selectIsHunted, selectWishlist } from '../wishlist/slice';
import { addToWishlist } from '../wishlist/thunks';
import { selectCharms } from './slice';
import { deleteCharm, editCharm, registerCharms } from './thunks';

const GUARD_CHARM = { ...ATTACK_CHARM, skills: [level('guard', 1), ...ATTACK_CHARM.skills.slice(1)] };

function setUp() {
  let time = 0;
  const lightTap = jest.fn();
  const { dispatch, getState } = createTestStore({ clock: { ...deviceClock, now: () => ++time }, lightTap });
  return { dispatch, lightTap, read: (selector, ...args) => selector(getState(), ...args) };
}

test('one impossible charm refuses the whole batch, with the reason', () => {
  const { dispatch, read, lightTap } = setUp();
  expect(dispatch(registerCharms([ATTACK_CHARM, { ...ATTACK_CHARM, rarity: 3 }], 'scan'))).toBe(false);
  expect(read(selectCharms)).toEqual([]);
  expect(read(selectNotice).message).toBe('Not saved: Random charms have rarity 5 to 8.');
  expect(lightTap).not.toHaveBeenCalled();
});

test('an identical charm can be registered again', () => {
  const { dispatch, read, lightTap } = setUp();
  dispatch(registerCharms([ATTACK_CHARM, ATTACK_CHARM], 'scan'));
  expect(new Set(read(selectCharms).map((charm) => charm.id)).size).toBe(2);
  expect(lightTap).toHaveBeenCalledTimes(1);
});

test('a wish is added once, and can be added again after it is obtained', () => {
  const { dispatch, read } = setUp();
  dispatch(addToWishlist(ATTACK_SUGGESTION));
  dispatch(addToWishlist(ATTACK_SUGGESTION));
  expect(read(selectWishlist)).toMatchObject([{ freePositions: 2, obtainedAt: null }]);
  dispatch(registerCharms([ATTACK_CHARM], 'manual'));
  expect(read(selectIsHunted, ATTACK_SUGGESTION)).toBe(false);
  dispatch(addToWishlist(ATTACK_SUGGESTION));
  expect(read(selectWishlist)).toHaveLength(2);
});

test('a scan ticks off every wish that it meets, and a later match leaves the date alone', () => {
  const { dispatch, read } = setUp();
  for (const slots of [[1, 1], [2], [3]]) dispatch(addToWishlist({ ...ATTACK_SUGGESTION, slots }));
  dispatch(registerCharms([GUARD_CHARM, ATTACK_CHARM], 'scan'));
  expect(read(selectNotice).message).toBe('2 charms registered. You obtained 2 wishlist charms!');
  const ticked = read(selectWishlist);
  expect(ticked.map((wish) => wish.obtainedAt !== null)).toEqual([false, true, true]);
  dispatch(registerCharms([ATTACK_CHARM], 'manual'));
  expect(read(selectWishlist)).toEqual(ticked);
});

test('an edit ticks off a wish, and leaves a saved set as it was', () => {
  const { dispatch, read } = setUp();
  dispatch(addToWishlist(ATTACK_SUGGESTION));
  dispatch(registerCharms([GUARD_CHARM], 'scan'));
  const [charm] = read(selectCharms);
  const [set] = makeSavedSets(1);
  dispatch(saveSet({ ...set, charm }, set.query));
  dispatch(saveSet({ ...set, charm }, set.query));

  dispatch(editCharm(charm.id, ATTACK_CHARM));
  expect(read(selectCharms)).toMatchObject([{ ...charm, ...ATTACK_CHARM }]);
  expect(read(selectIsHunted, ATTACK_SUGGESTION)).toBe(false);
  expect(read(selectSavedSets).map((saved) => saved.charm)).toEqual([{ id: charm.id, ...GUARD_CHARM }]);
});

test('undo puts a deleted charm back in its place, once', () => {
  const { dispatch, read } = setUp();
  dispatch(registerCharms([ATTACK_CHARM, GUARD_CHARM, ATTACK_CHARM], 'scan'));
  const before = read(selectCharms);
  dispatch(deleteCharm(before[1].id));
  expect(read(selectCharms)).toEqual([before[0], before[2]]);
  const { undo } = read(selectNotice);
  dispatch(undo);
  dispatch(undo);
  expect(read(selectCharms)).toEqual(before);
});
