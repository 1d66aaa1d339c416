import type { Page } from '@playwright/test';

import { createEmail, openApp, signIn } from './support/accounts';
import { expect, getButton, getField, getText, test } from './support/fixtures';

async function addLesson(page: Page, title: string): Promise<void> {
  await getButton(page, /Add lesson/).click();
  await getField(page, 'Title').fill(title);
}

async function submitAnswer(page: Page, answer: string): Promise<void> {
  await page.getByRole('radio', { name: answer }).click();
  await getButton(page, 'Submit answers').click();
}

test('a course is created, taken and certified, and its certificate verifies', async ({
  page,
  owner,
  browser,
}) => {
  const email = createEmail();
  await openApp(page, owner, '/courses');
  await getButton(page, 'Add course').click();
  await getField(page, 'Title').fill('Buying a home');
  await getButton(page, 'Save').click();
  await addLesson(page, 'Your budget');
  await getButton(page, 'Save').click();
  await addLesson(page, 'Your offer');
  await getButton(page, /Add question/).click();
  await getField(page, 'Question 1').fill('What comes first?');
  await getField(page, 'Answer 1').fill('An offer');
  await getField(page, 'Answer 2').fill('A budget');
  await getButton(page, 'Mark Answer 2 as correct').click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Publish').click();
  await getButton(page, 'Enrol').click();
  await getButton(page, 'Contact').click();
  await page.getByRole('dialog').getByPlaceholder('Search').fill('Ana Ruiz');
  await getButton(page, /New contact/).click();
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Add contact').click();
  await expect(getButton(page, 'Contact: Ana Ruiz')).toBeVisible();
  await getButton(page, 'Enrol').click();
  await expect(getText(page, '1 learner')).toBeVisible();

  const learnerPage = await browser.newPage();
  await openApp(learnerPage, await signIn(email));
  await getButton(learnerPage, 'Start').click();
  await getButton(learnerPage, 'Mark as complete').click();
  await getButton(learnerPage, 'Take the quiz').click();
  await submitAnswer(learnerPage, 'An offer');
  await getButton(learnerPage, 'Try again').click();
  await submitAnswer(learnerPage, 'A budget');
  await getButton(learnerPage, 'Continue').click();
  await getButton(learnerPage, 'View certificate').click();
  const download = learnerPage.waitForEvent('download');
  await getButton(learnerPage, 'Share PDF').click();
  expect((await download).suggestedFilename()).toMatch(/^Certificate .+\.pdf$/);

  const { results } = await owner.get('/certificates');
  await learnerPage.goto(results[0].publicUrl);
  await expect(getText(learnerPage, 'This certificate is valid.')).toBeVisible();
  await expect(getText(learnerPage, 'Ana Ruiz')).toBeVisible();
  await learnerPage.close();
});

test('an opened lesson is read and completed offline, and syncs later', async ({
  page,
  context,
  owner,
}) => {
  const email = createEmail();
  const contact = await owner.post('/contacts', { firstName: 'Ana', email });
  const lessons = [{ title: 'Your budget', content: '<p>Start small.</p>' }];
  const course = await owner.post('/courses', { title: 'Basics', published: true, lessons });
  const { id } = await owner.post('/enrollments', { courseId: course.id, contactId: contact.id });
  await openApp(page, await signIn(email));
  await getButton(page, 'Start').click();
  await expect(getText(page, 'Start small.')).toBeVisible();
  await getButton(page, 'Back').click();

  await context.setOffline(true);
  await getButton(page, 'Start').click();
  await expect(getText(page, 'Start small.')).toBeVisible();
  await getButton(page, 'Mark as complete').click();
  await expect(getText(page, 'You’ve finished this course. Well done!')).toBeVisible();

  await context.setOffline(false);
  await expect(getButton(page, 'View certificate')).toBeVisible();
  expect((await owner.get(`/enrollments/${id}`)).progress).toBe(100);
});
