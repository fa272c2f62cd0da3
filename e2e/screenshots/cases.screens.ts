import {
  createCase,
  getButton,
  getVisibleText,
  openFreshInstall,
  openSample,
} from '../support/app';
import { injectFault } from '../support/device';
import { test } from '../support/test';
import { captureScreen } from './captureScreen';

const LONG_TITLE = 'Separation, parenting schedule and the sale of the house on Wolfeschlegelstein';

test('a first case', async ({ page }) => {
  await openFreshInstall(page);
  await captureScreen(page, 'cases-empty');

  await getButton(page, 'New case').click();
  await getButton(page, 'Save case').click();
  await getVisibleText(page, 'Give the case a title').waitFor();
  await captureScreen(page, 'case-form-invalid');

  await getButton(page, 'Close').click();
  await createCase(page, LONG_TITLE);
  await captureScreen(page, 'timeline-empty');

  await getButton(page, 'Back').click();
  await captureScreen(page, 'cases-long-text');
});

test('the sample cases', async ({ page }) => {
  await openSample(page);
  await captureScreen(page, 'cases-filled');

  await getVisibleText(page, 'Separation').click();
  await getButton(page, 'Case menu').click();
  await captureScreen(page, 'case-menu');

  await getButton(page, 'Edit case').click();
  await captureScreen(page, 'case-form-filled');

  await getButton(page, 'Delete case').click();
  await getButton(page, 'Delete').waitFor();
  await captureScreen(page, 'case-delete');
});

for (const [mode, state] of [
  ['pending', 'loading'],
  ['reject', 'error'],
] as const) {
  test(`cases in the ${state} state`, async ({ page }) => {
    await openFreshInstall(page);
    await injectFault(page, { methodName: 'execute', argumentText: 'FROM cases ORDER BY', mode });
    await page.reload();
    await page.getByRole('heading', { name: 'Cases' }).waitFor();
    await captureScreen(page, `cases-${state}`);
  });
}

test('search', async ({ page }) => {
  await openSample(page);
  await getVisibleText(page, 'Separation').click();
  await getButton(page, 'Search').click();
  await captureScreen(page, 'search-empty');

  await page.getByRole('textbox').fill('pickup');
  await page.getByTestId('search-hit').first().waitFor();
  await captureScreen(page, 'search-filled');

  await page.getByRole('textbox').fill('schedule');
  await captureScreen(page, 'search-tag');

  await page.getByRole('textbox').fill('zebra');
  await getVisibleText(page, 'No matches').waitFor();
  await captureScreen(page, 'search-no-matches');
});

test('search in a script without spaces', async ({ page }) => {
  await openFreshInstall(page);
  await createCase(page, 'Separation');
  await getButton(page, 'Add event').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('没有去学校接孩子');
  await page
    .getByRole('textbox', { name: 'Description' })
    .fill('星期五下午五点十分，我还在办公室开会的时候，学校打来电话，说没有人来接两个孩子。');
  await getButton(page, 'Save event').click();
  await getButton(page, 'Search').click();
  await page.getByRole('textbox').fill('学校');
  await page.getByTestId('search-hit').waitFor();
  await captureScreen(page, 'search-chinese');
});
