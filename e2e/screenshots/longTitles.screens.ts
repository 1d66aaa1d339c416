import { createEmail, createOrganization, openApp, signIn } from '../support/accounts';
import { uploadFile } from '../support/files';
import { getButton, getText, openTab, test } from '../support/fixtures';
import { captureScreen } from './capture';

const ORGANIZATION_NAME = 'Featherstonehaugh, Montgomery & Associates International Coaching Ltd';
const TITLE = 'Leadership and communication for first-time managers in fast-growing companies';
const CONTACT = { firstName: 'Maximiliana Alexandrina', lastName: 'Wolfeschlegelsteinhausen' };

async function createOwnerAndContact() {
  const owner = await createOrganization(createEmail(), ORGANIZATION_NAME);
  const email = `maximiliana.wolfeschlegelsteinhausen.${createEmail()}`;
  const contactId: string = (await owner.post('/contacts', { ...CONTACT, email })).id;
  return { owner, email, contactId };
}

test('a learner with long titles', async ({ page }) => {
  const { owner, email, contactId } = await createOwnerAndContact();
  const lessons = [{ title: TITLE }, { title: 'Review' }];
  const course = await owner.post('/courses', { title: TITLE, published: true, lessons });
  const enrollment = await owner.post('/enrollments', { courseId: course.id, contactId });
  const certificate = await owner.post(`/enrollments/${enrollment.id}/certificate`);
  await openApp(page, await signIn(email));
  await captureScreen(page, 'long-my-courses');
  await page.goto(`/certificates/${certificate.id}`);
  await captureScreen(page, 'long-certificate');
});

test('a team with long titles', async ({ page }) => {
  const { owner, contactId } = await createOwnerAndContact();
  await owner.post(`/contacts/${contactId}/portal-invitation`);
  const fileId = await uploadFile(owner, `${TITLE}.txt`);
  await owner.post('/contracts', { contactId, fileId, title: TITLE });
  await owner.post('/sites', { name: ORGANIZATION_NAME, template: 'agency' });
  await owner.post('/courses', { title: TITLE, lessons: [{ title: TITLE }] });
  await openApp(page, owner);
  await openTab(page, 'More');
  await getText(page, 'Client Hub').click();
  await getText(page, /^Maximiliana/).click();
  await openTab(page, 'Contracts');
  await captureScreen(page, 'long-contact-portal');
  await getText(page, TITLE).click();
  await captureScreen(page, 'long-contract');
  await page.goto('/courses');
  await getText(page, TITLE).click();
  await captureScreen(page, 'long-course');
  await page.goto('/sites');
  await getText(page, ORGANIZATION_NAME).click();
  await captureScreen(page, 'long-site');
  await page.context().setOffline(true);
  await getButton(page, 'Back').click();
  await captureScreen(page, 'long-sites-offline');
});
