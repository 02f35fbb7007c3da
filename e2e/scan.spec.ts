import { spokenCharm } from '@/components/charms/spokenCharm';
import { ARTILLERY_CHARM, ATTACK_CHARM, BALLISTICS_CHARM } from '@/testing/scanCharms';
import { expect, expectAccessible, openTab, tap } from './fixtures';
import { openScan, registerSelected, scannedRow, scanOne, test, WHILE_READING } from './scanSteps';

const [ATTACK, ARTILLERY, BALLISTICS] = [ATTACK_CHARM, ARTILLERY_CHARM, BALLISTICS_CHARM].map(spokenCharm);

async function expectRegistered(page, skills, count) {
  await expect(page.getByRole('heading', { name: 'Charms', exact: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Scan', exact: true })).toHaveCount(0);
  await expect(page.getByText(skills)).toHaveCount(count);
}

/** Gives a function that counts the camera streams still running. */
async function watchStreams(page) {
  await page.addInitScript(() => {
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    window.streams = [];
    navigator.mediaDevices.getUserMedia = async (wanted) => {
      const stream = await open(wanted);
      window.streams.push(stream);
      return stream;
    };
  });
  return () => page.evaluate(() => window.streams.filter((stream) => stream.active).length);
}

test.describe.configure({ timeout: 180_000 });

test.describe('with the camera denied', () => {
  test.use({ permissions: [] });

  test('acceptance 9: Scan explains why it needs the camera and offers manual entry', async ({ page }) => {
    await page.goto('/');
    await openScan(page);
    await expect(page.getByText('Scanning needs the camera')).toBeVisible();
    await expectAccessible(page);
    await tap(page, 'Open Settings');
    await expect(page.getByRole('alert')).toContainText('beside the address bar');
    await tap(page, 'Add manually');
    await expect(page.getByRole('heading', { name: 'Add charm' })).toBeVisible();
  });

  test('allowing it afterwards starts the scan', async ({ page, context, film }) => {
    await film(ATTACK_CHARM);
    await page.goto('/');
    await openScan(page);
    await expect(page.getByText('Scanning needs the camera')).toBeVisible();
    // The screen looks once more by itself as it opens. This lets that end first.
    await tap(page, 'Open Settings');
    await expect(page.getByRole('alert')).toBeVisible();
    await context.grantPermissions(['camera']);
    await tap(page, 'Try again');
    await expect(scannedRow(page, ATTACK)).toBeChecked(WHILE_READING);
  });
});

test('charms go from picture to registered, and only the ticked ones', async ({ page, film }) => {
  const runningStreams = await watchStreams(page);
  await film(ATTACK_CHARM, { ...ARTILLERY_CHARM, drawing: { tilt: 3 } }, BALLISTICS_CHARM);
  await page.goto('/');
  await scanOne(page, ATTACK);
  await scannedRow(page, ATTACK).uncheck();
  await expect(scannedRow(page, ARTILLERY)).toBeChecked(WHILE_READING);
  await expect(scannedRow(page, BALLISTICS)).toBeChecked(WHILE_READING);
  await expect(page.getByRole('checkbox')).toHaveCount(3);
  await expectAccessible(page);
  expect(await runningStreams()).toBe(1);

  await registerSelected(page, 2);
  await expectRegistered(page, 'Artillery 2 · Attack Boost 1 · Burst 1', 1);
  await expectRegistered(page, 'Ballistics 3 · Constitution 4', 1);
  await expectRegistered(page, 'Agitator 1', 0);
  expect(await runningStreams()).toBe(0);
});

test('a charm already owned asks before it is added again, and so does leaving', async ({ page, film }) => {
  await film(ATTACK_CHARM);
  await page.goto('/');
  await scanOne(page, ATTACK);
  await registerSelected(page, 1);
  await expectRegistered(page, 'Agitator 1', 1);

  await scanOne(page, ATTACK);
  await tap(page, 'Back');
  await tap(page.getByRole('dialog', { name: 'Leave without registering?' }), 'Keep scanning');
  await registerSelected(page, 1);
  await tap(page.getByRole('dialog', { name: 'Already registered — add again?' }), 'Add again');
  await expectRegistered(page, 'Agitator 1', 2);

  await scanOne(page, ATTACK);
  await tap(page, 'Back');
  await tap(page, 'Leave');
  await expectRegistered(page, 'Agitator 1', 2);
});

test('slots lost in glare are asked for, and a roll that cannot exist needs an edit', async ({
  page,
  film,
}) => {
  const cutShort = { ...ARTILLERY_CHARM, skills: ARTILLERY_CHARM.skills.slice(0, 2) };
  await film({ ...ATTACK_CHARM, drawing: { glare: true } }, cutShort);
  await page.goto('/');
  await openScan(page);
  await expect(scannedRow(page, 'Agitator 1')).toBeDisabled(WHILE_READING);
  await expect(scannedRow(page, 'Artillery 2')).toBeDisabled(WHILE_READING);
  await expect(page.getByRole('button', { name: 'Register selected' })).toBeDisabled();
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'armor 2', exact: true }).click();
  await expect(scannedRow(page, ATTACK)).toBeChecked();
  await registerSelected(page, 1);
  await tap(page.getByRole('dialog', { name: 'Leave out 1 charm?' }), 'Go back');

  await page.getByRole('button', { name: 'Edit Artillery 2' }).click();
  await page.getByRole('button', { name: 'Skill 3' }).click();
  await page.getByRole('button', { name: 'Burst,' }).click();
  await page.getByRole('radio', { name: 'armor 1-1', exact: true }).click();
  await tap(page, 'Done');
  await expect(scannedRow(page, ARTILLERY)).toBeChecked();
  await registerSelected(page, 2);
  await expectRegistered(page, 'Artillery 2 · Attack Boost 1 · Burst 1', 1);
});

test('a reload in the middle of a scan asks first, and harms nothing registered', async ({ page, film }) => {
  await film(ATTACK_CHARM);
  await page.goto('/');
  await scanOne(page, ATTACK);
  await registerSelected(page, 1);
  await expectRegistered(page, 'Agitator 1', 1);

  await film(BALLISTICS_CHARM);
  await scanOne(page, BALLISTICS);
  await page.getByRole('radio', { name: 'Japanese' }).click();
  const questions = [];
  page.on('dialog', (dialog) => (questions.push(dialog.type()) === 1 ? dialog.dismiss() : dialog.accept()));
  await page.evaluate(() => location.reload());
  await expect.poll(() => questions).toEqual(['beforeunload']);
  await expect(scannedRow(page, BALLISTICS)).toBeChecked();

  await page.reload();
  expect(questions).toEqual(['beforeunload', 'beforeunload']);
  await openTab(page, 'Charms');
  await expectRegistered(page, 'Agitator 1', 1);
  await expectRegistered(page, 'Ballistics 3', 0);
  await openScan(page);
  await expect(page.getByRole('radio', { name: 'Japanese' })).toBeChecked();
});

for (const file of ['reader.js', '*.wasm.js', 'eng.traineddata.gz']) {
  test(`an engine that cannot load ${file} says so, and can be tried again`, async ({
    page,
    context,
    film,
  }) => {
    await film(ATTACK_CHARM);
    await context.route(`**/recognition/${file}`, (route) => route.abort());
    await page.goto('/');
    await openScan(page);
    await expect(page.getByText('The text reader is not working')).toBeVisible({ timeout: 45_000 });
    await expect(page.getByRole('button', { name: 'Add manually' })).toBeVisible();
    await context.unroute(`**/recognition/${file}`);
    await tap(page, 'Try again');
    await expect(scannedRow(page, ATTACK)).toBeChecked(WHILE_READING);
  });
}

test('a camera that stops says so, and the rows stay', async ({ page, film }) => {
  await watchStreams(page);
  await film(ATTACK_CHARM);
  await page.goto('/');
  await scanOne(page, ATTACK);
  await page.evaluate(() => window.streams.forEach((stream) => stream.getTracks()[0].stop()));
  await expect(page.getByText('The camera is not working')).toBeVisible();
  await expectAccessible(page);
  await registerSelected(page, 1);
  await expectRegistered(page, 'Agitator 1', 1);
});
