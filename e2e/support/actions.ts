import type { Locator, Page } from '@playwright/test';

// Other tabs and the screens under the current one stay in the DOM, where they are `aria-hidden`.

export function getText(page: Page, text: string | RegExp): Locator {
  return page
    .getByText(text, { exact: true })
    .and(page.locator(':not([aria-hidden="true"] *):visible'));
}

export function getField(page: Page, label: string): Locator {
  return page.getByRole('textbox', { name: label, exact: true });
}

/** A string must equal the whole name. Use a pattern for a row, whose name includes its detail. */
export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function pressTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}

export async function chooseOption(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function fillField(page: Page, label: string, text: string): Promise<void> {
  await getField(page, label).fill(text);
}

/** `value` is `YYYY-MM-DD` or `HH:mm`. */
export async function pickDateTime(page: Page, label: string, value: string): Promise<void> {
  await pressButton(page, label);
  await page.getByLabel(`${label} picker`).fill(value);
  await page.getByRole('dialog').getByRole('button', { name: 'Done', exact: true }).click();
}

/** Presses the row or card that shows `text`. */
export async function pressText(page: Page, text: string | RegExp): Promise<void> {
  await getText(page, text).first().click();
}
