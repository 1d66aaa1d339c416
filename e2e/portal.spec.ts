import { type Account, createEmail, openApp, signIn, waitForPortalLink } from './support/accounts';
import { chooseFiles, uploadFile } from './support/files';
import { expect, getButton, getField, getText, openTab, test } from './support/fixtures';

/** Invites a new contact, whose portal has one file and one contract. */
async function createClient(owner: Account, firstName: string) {
  const email = createEmail();
  const { id: contactId } = await owner.post('/contacts', { firstName, email });
  const { webUrl } = await owner.post(`/contacts/${contactId}/portal-invitation`);
  const fileId = await uploadFile(owner, `${firstName} notes.txt`);
  await owner.post('/portal-files', { contactId, fileId });
  const contract = await owner.post('/contracts', {
    contactId,
    fileId,
    title: `${firstName} lease`,
  });
  return { email, contactId, webUrl, contractId: contract.id };
}

function createTextFile(name: string) {
  return { name, mimeType: 'text/plain', buffer: Buffer.from(name) };
}

test('a client sees only their own files and contracts, and signs', async ({ page, owner }) => {
  const ana = await createClient(owner, 'Ana');
  const ben = await createClient(owner, 'Ben');
  await openApp(page, await signIn(ana.email));
  await openTab(page, 'Files');
  await expect(getText(page, 'Ana notes.txt')).toBeVisible();
  await openTab(page, 'Contracts');
  // The Home tab names the contract too, and only a role locator skips an inactive tab.
  await expect(getButton(page, /Ana lease/)).toBeVisible();
  await expect(page.getByText(/^Ben /)).toHaveCount(0);

  await getButton(page, /Ana lease/).click();
  await getButton(page, 'Sign').click();
  await getField(page, 'Your full name').fill('Ana Álvarez');
  await getButton(page, 'Agree and sign').click();
  await expect(getText(page, 'Signed on')).toBeVisible();
  await expect(getText(page, 'Ana lease (signed).pdf')).toBeVisible({ timeout: 30_000 });
  expect(await owner.get(`/contracts/${ana.contractId}`)).toMatchObject({
    status: 'signed',
    signedAt: expect.any(String),
  });
  expect((await owner.get(`/contracts/${ben.contractId}`)).status).toBe('sent');

  await getButton(page, 'Back').click();
  await openTab(page, 'Messages');
  await getField(page, 'Message').fill('All signed');
  await getButton(page, 'Send').click();
  await expect(getField(page, 'Message')).toHaveValue('');
  const { threadId } = await owner.post(`/contacts/${ana.contactId}/portal-thread`);
  await owner.post(`/threads/${threadId}/messages`, { body: 'Team only', isNote: true });
  await owner.post(`/threads/${threadId}/messages`, { body: 'Thank you' });
  await expect(getText(page, 'Thank you')).toBeVisible();
  await expect(page.getByText('Team only')).toHaveCount(0);
});

test('the team invites a contact, shares a file and sends a contract', async ({ page, owner }) => {
  const { id } = await owner.post('/contacts', { firstName: 'Ana', email: createEmail() });
  await openApp(page, owner, `/client-hub/${id}`);
  await getButton(page, 'Invite to the portal').click();
  await expect(getText(page, 'Invited')).toBeVisible();
  await getButton(page, 'Share a file').click();
  await chooseFiles(page, createTextFile('Survey.txt'));
  await expect(getButton(page, 'Actions for Survey.txt')).toBeVisible();
  await openTab(page, 'Contracts');
  await getButton(page, 'Send a contract').click();
  await getButton(page, 'Choose the document').click();
  await chooseFiles(page, createTextFile('Lease.txt'));
  await expect(getField(page, 'Title')).toHaveValue('Lease');
  await getButton(page, 'Send for signature').click();
  await getButton(page, 'Withdraw').click();
  await getButton(page.getByRole('alertdialog'), 'Withdraw').click();
  await expect(getText(page, 'Withdrawn')).toBeVisible();
});

test('a client without the app signs on the web', async ({ page, owner }) => {
  const { email, webUrl } = await createClient(owner, 'Ana');
  await page.goto(webUrl);
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Email me a sign-in link').click();
  await expect(getText(page, 'Check your email')).toBeVisible();
  await page.goto(await waitForPortalLink(email));
  await getButton(page, 'Open your portal').click();
  await getText(page, 'Ana lease').click();
  await getField(page, 'Your full name').fill('Ana Álvarez');
  await getButton(page, 'Agree and sign').click();
  await expect(page.getByText('Signed by Ana Álvarez')).toBeVisible();
});
