import { getButton, getText, openTab, test } from '../support/fixtures';
import { closeSheet } from '../support/sheets';
import { captureScreen, openDemo } from './capture';

test('educator', async ({ page }) => {
  await openDemo(page, '/courses', 'ines@harbor.example');
  await captureScreen(page, 'courses');
  await getText(page, 'Buying your first home').click();
  await captureScreen(page, 'course');
  await getButton(page, 'Edit course').click();
  await captureScreen(page, 'course-form');
  await getButton(page, 'Back').click();
  await getButton(page, 'Enrol').click();
  await captureScreen(page, 'enrollment-form');
  await getButton(page, 'Back').click();
  await getText(page, 'From offer to keys').click();
  await getText(page, 'Add an image or a file').evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'lesson-form');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await openTab(page, 'Learners');
  await captureScreen(page, 'learners');
  await getText(page, 'Priya Raman').click();
  await captureScreen(page, 'learner');
  await getButton(page, 'Back').click();
  await openTab(page, 'Courses');
  await getButton(page, 'Certificates').click();
  await captureScreen(page, 'certificates');
});

test('learner', async ({ page }) => {
  await openDemo(page, '/', 'grace@example.com');
  await captureScreen(page, 'my-courses');
  await getButton(page, 'View certificate').click();
  await captureScreen(page, 'certificate');
  await getButton(page, 'Back').click();
  await getButton(page, 'Resume').click();
  await captureScreen(page, 'lesson');
  await getButton(page, 'Back').click();
  await getText(page, 'Buying your first home').click();
  await captureScreen(page, 'learning-course');
  await getText(page, 'From offer to keys').click();
  await getButton(page, 'Take the quiz').click();
  await page.getByRole('radio', { name: 'A mortgage pre-approval' }).click();
  await captureScreen(page, 'quiz');
  await page.getByRole('radio', { name: 'Skip the deposit' }).click();
  await getButton(page, 'Submit answers').click();
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'quiz-failed');
  await getButton(page, 'Try again').click();
  await page.getByRole('radio', { name: 'A mortgage pre-approval' }).click();
  await page.getByRole('radio', { name: 'Withdraw if serious faults turn up' }).click();
  const attempt = page.waitForResponse((response) => response.request().method() === 'POST');
  await getButton(page, 'Submit answers').click();
  await attempt;
  await captureScreen(page, 'quiz-passed');
});

test('course sheets and the quiz editor', async ({ page }) => {
  await openDemo(page, '/courses', 'ines@harbor.example');
  await getText(page, 'Buying your first home').click();
  await getButton(page, 'Actions for From offer to keys').click();
  await captureScreen(page, 'lesson-menu');
  await closeSheet(page);
  await getText(page, 'From offer to keys').click();
  await page
    .getByLabel('Answer 1', { exact: true })
    .first()
    .fill('A written mortgage pre-approval from a lender, dated this month');
  await page
    .getByLabel('Question 1', { exact: true })
    .evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'quiz-editor');
});
