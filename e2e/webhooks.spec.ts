import { randomUUID } from 'node:crypto';

import { openApp } from './support/accounts';
import { serverPort } from './support/addresses';
import { expect, getButton, getField, getText, test } from './support/fixtures';

const RECEIVER_PORT_OFFSET = 18;

test('a webhook created in Settings delivers its event, and the log resends it', async ({
  page,
  request,
  owner,
}) => {
  const url = `http://127.0.0.1:${serverPort + RECEIVER_PORT_OFFSET}/hooks/${randomUUID()}`;
  await openApp(page, owner, '/settings');
  await getText(page, 'Webhooks').click();
  await getButton(page, 'Create webhook').click();
  await getField(page, 'Name').fill('Accounting');
  await getField(page, 'Address').fill(url);
  await getButton(page, 'Events').click();
  await getButton(page, 'Contact · Created').click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Create webhook').click();
  await expect(getText(page, /^whsec_/)).toBeVisible();
  await getButton(page, 'Done').click();
  await expect(getText(page, 'Nothing sent yet')).toBeVisible();

  const contact = await owner.post('/contacts', { firstName: 'Ana' });
  await getText(page, 'Delivered').click();
  await getButton(page, 'Send again').click();

  await expect(getText(page, 'Last of 2 attempts')).toBeVisible();
  const received: { body: string }[] = await (await request.get(url)).json();
  const recordIds = received.map(({ body }) => JSON.parse(body).data.recordId);
  expect(recordIds).toEqual([contact.id, contact.id]);
});
