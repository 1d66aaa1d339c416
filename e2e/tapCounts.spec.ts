import { openApp, signIn } from './support/accounts';
import { expect, getButton, getField, getText, openTab, test } from './support/fixtures';
import { countTaps } from './support/taps';

// These tests type with the keyboard, so a field that is not focused by default fails them.

test('a contact is added from Home in 3 taps', async ({ page, owner }) => {
  await openApp(page, owner);
  const tapCount = await countTaps(page, async () => {
    await openTab(page, 'Contacts');
    await getButton(page, 'Add contact').click();
    await expect(getField(page, 'First name')).toBeFocused();
    await page.keyboard.type('Ana');
    await getButton(page, 'Save').click();
  });
  await expect
    .poll(async () => (await owner.get('/contacts')).results)
    .toMatchObject([{ firstName: 'Ana' }]);
  expect(tapCount).toBe(3);
});

test('a note on any contact is logged from Home in 3 taps', async ({ page, owner }) => {
  const { id: contactId } = await owner.post('/contacts', { firstName: 'Dana' });
  await openApp(page, owner);
  const tapCount = await countTaps(page, async () => {
    await getButton(page, 'Open the command bar').click();
    await expect(getField(page, 'Command')).toBeFocused();
    await page.keyboard.type('note for Dana: Prefers mornings');
    await getButton(page, 'Preview').click();
    await getButton(page, 'Confirm').click();
  });
  await expect
    .poll(async () => (await owner.get(`/notes?contactId=${contactId}`)).results)
    .toMatchObject([{ body: 'Prefers mornings' }]);
  expect(tapCount).toBe(3);
});

test('a note on a hot lead is logged from Home in 3 taps', async ({ page }) => {
  await openApp(page, await signIn('maya@harbor.example'));
  const tapCount = await countTaps(page, async () => {
    await getButton(page, /^Kenji Mori.*Score/).click();
    await getButton(page, 'Note').click();
    await expect(getField(page, 'Note')).toBeFocused();
    await page.keyboard.type('Prefers mornings');
    await getButton(page, 'Save').click();
  });
  await expect(getText(page, 'Prefers mornings')).toBeVisible();
  expect(tapCount).toBe(3);
});
