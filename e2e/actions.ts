import type { Locator, Page } from '@playwright/test';

type Name = string | RegExp;

export function findControl(
  page: Page,
  role: Parameters<Page['getByRole']>[0],
  name: Name
): Locator {
  return page.getByRole(role, { name, exact: true });
}

/** Skips the screens that are mounted under the visible one. */
export function findText(page: Page, text: Name): Locator {
  const onScreen = page.locator(':not([aria-hidden="true"] *)');
  return page.getByText(text, { exact: true }).and(onScreen).filter({ visible: true });
}

export function pressButton(page: Page, name: Name): Promise<void> {
  return findControl(page, 'button', name).last().click();
}

export function selectOption(page: Page, name: Name): Promise<void> {
  return findControl(page, 'radio', name).last().click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return findControl(page, 'tab', name).click();
}

/** Fills the inputs, by label, in the order of `values`. */
export async function fillFields(page: Page, values: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(values)) {
    await findControl(page, 'textbox', label).last().fill(value);
  }
}

export async function requestSignInCode(page: Page, email: string): Promise<void> {
  await page.goto('/');
  await pressButton(page, 'Skip');
  await pressButton(page, 'Turn on reminders');
  await fillFields(page, { Email: email });
  await pressButton(page, 'Send code');
}

export async function choosePhoto(page: Page, filePath: string): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from gallery');
  await (await chooser).setFiles(filePath);
}

export async function dragPointer(
  page: Page,
  from: [number, number],
  to: [number, number]
): Promise<void> {
  await page.mouse.move(...from);
  await page.mouse.down();
  await page.mouse.move(...to, { steps: 8 });
  await page.mouse.up();
}
