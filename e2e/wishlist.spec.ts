import { ATTACK_CHARM, ATTACK_SUGGESTION } from '@/testing/sampleRecords';
import { addCharm } from './charmSteps';
import { expect, expectAccessible, openTab, tap, test } from './fixtures';
import { seedStorage, wishRecord } from './storedData';

test('acceptance 6: registering a matching charm marks the wish Obtained, with the date', async ({
  page,
}) => {
  await page.clock.setFixedTime(new Date(2027, 2, 9, 12));
  const largerSlot = { ...ATTACK_SUGGESTION, slots: [3] };
  await seedStorage(page, { wishlist: [wishRecord(ATTACK_SUGGESTION, 1), wishRecord(largerSlot, 2)] });
  await page.goto('/');
  await openTab(page, 'Wishlist');
  await expect(page.getByText('Hunting', { exact: true })).toHaveCount(2);
  await expect(page.getByText('Attack Boost 1 · any · any')).toHaveCount(2);

  await addCharm(page, ATTACK_CHARM);
  await expect(page.getByText('Charm registered. You obtained a wishlist charm!')).toBeVisible();
  await openTab(page, 'Wishlist');
  await expect(page.getByText(/^(Hunting|Obtained)$/)).toHaveText(['Hunting', 'Obtained']);
  await expect(page.getByText('9 Mar 2027')).toBeVisible();
  await expectAccessible(page);
});

test('a wish can be deleted, and brought back', async ({ page }) => {
  await seedStorage(page, { wishlist: [wishRecord(ATTACK_SUGGESTION)] });
  await page.goto('/');
  await openTab(page, 'Wishlist');
  await page.getByRole('button', { name: /^Delete / }).click();
  await expect(page.getByText('Charms you want to hunt will appear here.')).toBeVisible();
  await tap(page, 'Undo');
  await expect(page.getByText('Hunting', { exact: true })).toBeVisible();
});
