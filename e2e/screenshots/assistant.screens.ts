import { expect } from '@playwright/test';
import { SAMPLE_RECORDS } from '../../test/sampleStudent';
import { fillFields, findText, openTab, pressButton } from '../actions';
import { test } from '../fixtures';
import { captureScreen } from './capture';

test('assistant', async ({ page, context, createAccount, openApp }) => {
  await openApp(await createAccount(SAMPLE_RECORDS));
  await openTab(page, 'Assistant');
  await captureScreen(page, 'assistant-welcome');
  for (const question of ['Next class?', 'am i free thursday morning', 'what is my cgpa']) {
    await fillFields(page, { 'Ask about your studies': question });
    await pressButton(page, 'Send');
  }
  await expect(findText(page, /4\.15/)).toBeVisible();
  await captureScreen(page, 'assistant-chat');

  await page.route('**/assistant', (route) => route.abort());
  await pressButton(page, 'Exams this week');
  await captureScreen(page, 'assistant-error');
  await page.route('**/assistant', () => undefined);
  await pressButton(page, 'Retry');
  await captureScreen(page, 'assistant-typing');
  await pressButton(page, 'Clear');
  await context.setOffline(true);
  await captureScreen(page, 'assistant-offline');
});
