import { skillName } from '@/core/game/skills';
import { describeSlots } from '@/core/game/slots';
import { wilds } from '@/core/game/wilds';
import { openTab, tap } from './fixtures';

export const choose = (scope, name) => scope.getByRole('radio', { name, exact: true }).click();

export const skillField = (page, position) => page.getByRole('button', { name: `Skill ${position}:` });

export const levelsOf = (page, position) => page.getByRole('radiogroup', { name: `Skill ${position} level` });

export const charmRows = (page) => page.getByRole('button', { name: /^Edit / });

export async function pickSkill(page, position, name) {
  await skillField(page, position).click();
  await page.getByPlaceholder('Search skills').last().fill(name);
  await page.getByRole('button', { name: new RegExp(`^${name}, Lv`) }).click();
}

export async function fillCharm(page, charm) {
  await choose(page, `Rarity ${charm.rarity}`);
  for (const [at, { skillId, level }] of charm.skills.entries()) {
    await pickSkill(page, at + 1, skillName(wilds, skillId));
    await choose(levelsOf(page, at + 1), `Lv ${level}`);
  }
  await choose(page, describeSlots(charm));
}

export async function openNewCharm(page) {
  await openTab(page, 'Charms');
  await tap(page, 'Add manually');
}

export async function addCharm(page, charm) {
  await openNewCharm(page);
  await fillCharm(page, charm);
  await tap(page, 'Save');
}
