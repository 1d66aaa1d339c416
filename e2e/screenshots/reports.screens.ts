import { chooseOption, getButton, getText, openTab, test } from '../support/fixtures';
import { captureScreen, openDemo } from './capture';

test('reports', async ({ page }) => {
  await openDemo(page, '/reports');
  await captureScreen(page, 'reports-funnel');
  for (const [tab, name] of [
    ['Forecast', 'forecast'],
    ['Leads', 'leads'],
    ['Activity', 'activity'],
    ['Won and lost', 'outcomes'],
  ] as const) {
    await openTab(page, tab);
    await captureScreen(page, `reports-${name}`);
  }
  await getButton(page, /^No response/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'reports-reasons');
  await getButton(page, /^Price/).click();
  await captureScreen(page, 'reports-deals');
  await getButton(page, 'Back').click();
  await openTab(page, 'Leads');
  await getButton(page, /^Added by hand/).click();
  await captureScreen(page, 'contact-list');
  await getButton(page, 'Back').click();
  await openTab(page, 'Activity');
  await getButton(page, /^Tasks done/).click();
  await captureScreen(page, 'reports-activity-records');
  await getButton(page, 'Back').click();
  await getButton(page, /^Dates/).click();
  await captureScreen(page, 'reports-dates');
  await getButton(page, 'Custom dates').click();
  await captureScreen(page, 'reports-custom-dates');
  await getButton(page, /day \w+ 1, /).click();
  await getButton(page, /day \w+ 28, /).click();
  await captureScreen(page, 'reports-custom-range');
});

test('empty reports', async ({ page }) => {
  await openDemo(page, '/reports', 'nia@blankslate.example');
  await captureScreen(page, 'reports-empty');
});

test('deal follow-up', async ({ page }) => {
  await openDemo(page, '/deals');
  await captureScreen(page, 'deals-marks');
  await getText(page, 'Harbor View condo').click();
  await captureScreen(page, 'deal-no-next-task');
  await getButton(page, 'Lost').click();
  await captureScreen(page, 'deal-lost-reason');
  await page.goto('/task-form');
  await chooseOption(page, 'Repeat', 'Monthly');
  await captureScreen(page, 'task-repeat');
});
