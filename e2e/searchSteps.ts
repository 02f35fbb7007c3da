import { expect, tap } from './fixtures';
import { seedStorage } from './storedData';

/** From the Search tab, adds skills that are not picked yet: `{ 'Attack Boost': 3 }`. */
export async function pickSkills(page, levels) {
  await tap(page, 'Add skill');
  for (const [name, level] of Object.entries(levels)) {
    await page.getByRole('searchbox', { name: 'Search skills' }).fill(name);
    for (let step = 0; step < level; step++) await tap(page, `Raise ${name}`);
  }
  await tap(page, 'Confirm');
}

export const openWeaponSetup = (page) => page.getByRole('button', { name: /^Weapon: / }).click();

export async function setWeaponSlots(page, levels) {
  await openWeaponSetup(page);
  await page.getByRole('radio', { name: 'Fixed slots' }).click();
  for (const at of [0, 1, 2]) {
    await page
      .getByRole('radiogroup', { name: `Slot ${at + 1}` })
      .getByRole('radio', { name: levels[at] ? `Lv ${levels[at]}` : 'None' })
      .click();
  }
  await tap(page, 'Done');
}

/** Taps Search, and waits for the sets or the charm lookup. */
export async function runSearch(page) {
  await tap(page, 'Search');
  await expect(page.getByRole('heading', { name: /^(Results|Charm lookup)$/ })).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

/** Time runs fast, and the search is held at its first pause. */
export const holdNextSearch = (page) =>
  page.evaluate(() => {
    let now = performance.now();
    performance.now = () => (now += 100);
    const wait = window.setTimeout;
    window.setTimeout = (task, ms) => wait(task, ms === 0 ? 600_000 : ms);
  });

export const resultCard = (page, rank) => page.getByRole('group', { name: `Set ${rank}`, exact: true });

export const suggestionCard = (page, rank) => page.getByRole('group', { name: `Charm ${rank}`, exact: true });

/** Starts the app on a stored query, and searches it. */
export async function openSearch(page, query) {
  await seedStorage(page, { query });
  await page.goto('/');
  await runSearch(page);
}

export async function choose(page, setting, choice) {
  await page.getByRole('button', { name: `${setting}:` }).click();
  await page.getByRole('dialog', { name: setting }).getByRole('radio', { name: choice }).click();
}
