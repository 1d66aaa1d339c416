import { openApp } from './support/accounts';
import { getColumn, startDealDrag } from './support/board';
import { expect, getButton, getText, test } from './support/fixtures';

test('choosing Arabic mirrors the app, and English restores it', async ({ page, owner }) => {
  const getFirstTabOffset = async () => (await page.getByRole('tab').first().boundingBox())?.x;
  await openApp(page, owner, '/more');
  await getButton(page, /^Language/).click();
  await getText(page, 'العربية').click();
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  expect(await getFirstTabOffset()).toBeGreaterThan(300);

  await getButton(page, /^اللغة/).click();
  await getText(page, 'English').click();
  await expect(page.locator('html')).not.toHaveAttribute('dir', 'rtl');
  expect(await getFirstTabOffset()).toBe(0);
});

test.describe('the board in Arabic', () => {
  test.use({ locale: 'ar' });
  test.beforeEach(async ({ page, owner }) => {
    await owner.patch('/me', { language: 'ar' });
    await owner.post('/deals', { title: 'Loft' });
    await openApp(page, owner, '/deals');
    await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
    await startDealDrag(page, 'Loft');
  });

  test('a lifted card stays over its origin', async ({ page }) => {
    const cards = page.getByText('Loft', { exact: true });
    const [origin, lifted] = [await cards.first().boundingBox(), await cards.last().boundingBox()];
    expect(Math.abs(lifted!.x - origin!.x)).toBeLessThan(10);
  });

  test('the next stage is on the left', async ({ page, owner }) => {
    const [pipeline] = (await owner.get('/pipelines')).results;
    await page.mouse.move(55, 400, { steps: 5 });
    await page.mouse.up();
    await expect(getText(getColumn(page, pipeline.stages[1].name), 'Loft')).toBeVisible();
  });

  test('the left edge scrolls to the later stages', async ({ page, owner }) => {
    const [pipeline] = (await owner.get('/pipelines')).results;
    await page.mouse.move(10, 400, { steps: 5 });
    await expect(getColumn(page, pipeline.stages.at(-1).name)).toBeInViewport({ ratio: 0.9 });
  });

  test('Won is on the left of the drop bar', async ({ page, owner }) => {
    await page.mouse.move(100, 800, { steps: 5 });
    await page.mouse.up();
    await expect.poll(async () => (await owner.get('/deals')).results[0].status).toBe('won');
  });
});
