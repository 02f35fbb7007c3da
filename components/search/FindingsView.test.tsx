import { NavigationContainer } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { selectFindings } from '@/features/search/selectors';
import { queryRestored } from '@/features/search/slice';
import { runSearch } from '@/features/search/thunks';
import { createTestStore } from '@/testing/createTestStore';
import { BLOCKED_QUERY, ENDGAME_QUERY } from '@/testing/searchQueries';
import { FindingsView } from './FindingsView';

// The real icons load their font after the test has ended.
jest.mock('../common/Icon', () => ({ Icon: () => null }));

const NO_CHARM_HELPS = /No obtainable charm/;

function show(store, findings, query) {
  render(
    <Provider store={store}>
      <NavigationContainer>
        <FindingsView findings={findings} query={query} />
      </NavigationContainer>
    </Provider>,
  );
}

/** Searches under a clock that passes 10 s at an ever later reading, and shows the first findings that are wanted. */
async function showCutShort(query, isWanted) {
  for (let jumpAt = 1; jumpAt < 5000; jumpAt = Math.ceil(jumpAt * 1.05)) {
    let readings = 0;
    const uptime = () => ++readings * 10 + (readings >= jumpAt ? 10_000 : 0);
    const store = createTestStore({ clock: { now: () => 0, uptime, pause: async () => {} } });
    store.dispatch(queryRestored(query));
    await store.dispatch(runSearch());
    const findings = selectFindings(store.getState());
    if (isWanted(findings)) return show(store, findings, query);
  }
  throw new Error('No time limit gave the wanted findings.');
}

test('a search stopped at 10 s shows its sets with a note', async () => {
  await showCutShort(ENDGAME_QUERY, ({ sets, complete }) => sets?.length > 0 && !complete);
  expect(screen.getByText(/stopped after 10 s\. These are partial results/)).toBeTruthy();
  expect(screen.getByText('Set 1')).toBeTruthy();
});

test('a finished search has no note', async () => {
  await showCutShort(ENDGAME_QUERY, ({ complete }) => complete);
  expect(screen.getByText(/^50 sets/)).toBeTruthy();
  expect(screen.queryByText(/stopped after 10 s/)).toBeNull();
});

test('a search stopped before its first set does not say that none exists', async () => {
  await showCutShort(ENDGAME_QUERY, ({ sets }) => sets?.length === 0);
  expect(screen.getByText(/though one may exist/)).toBeTruthy();
});

test('a lookup stopped at 10 s does not say that no charm exists', async () => {
  await showCutShort(BLOCKED_QUERY, ({ lookup }) => lookup && !lookup.impossible);
  expect(screen.getByText(/may still exist/)).toBeTruthy();
  expect(screen.queryByText(NO_CHARM_HELPS)).toBeNull();
});

test('a lookup stopped while it sought blockers says so', async () => {
  await showCutShort(BLOCKED_QUERY, ({ lookup }) => lookup?.impossible && !lookup.complete);
  expect(screen.getByText(NO_CHARM_HELPS)).toBeTruthy();
  expect(screen.getByText(/before it had tried every skill/)).toBeTruthy();
});
