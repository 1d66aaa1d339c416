import { openApp } from '../support/accounts';
import { serverUrl } from '../support/addresses';
import { getButton, getText, test } from '../support/fixtures';
import { captureScreen, openDemo } from './capture';

test('workflows', async ({ page }) => {
  await openDemo(page, '/workflows');
  await captureScreen(page, 'workflows');
  await getButton(page, 'Add workflow').click();
  await captureScreen(page, 'workflow-recipes');
  await getButton(page, 'Back').click();
  await getText(page, 'Meeting reminder').click();
  await captureScreen(page, 'workflow-branch');
  await getButton(page, 'Back').click();
  await getText(page, 'New lead follow-up').click();
  await captureScreen(page, 'workflow-editor');
  await getText(page, 'Create a task').click();
  await getText(page, /^With no teammate chosen/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'workflow-step');
  await getButton(page, 'Run log').click();
  await captureScreen(page, 'workflow-runs');
  await page.getByRole('button', { name: /\w.*Waiting/ }).click();
  await captureScreen(page, 'workflow-run');
});

test('workflow states', async ({ page, owner }) => {
  await page.route(`${serverUrl}/workflow-catalog*`, () => undefined);
  await openApp(page, owner, '/workflows');
  await captureScreen(page, 'workflows-empty');
  await getButton(page, 'Add workflow').click();
  await captureScreen(page, 'workflow-recipes-loading', { isLoading: true });
  await page.route(`${serverUrl}/workflow-catalog*`, (route) =>
    route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await page.reload();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'workflow-recipes-error');
});
