import type { Locator, Page } from '@playwright/test';

/** The cell of `monthDay`, such as `January 11`, in the month that the calendar shows. */
export function getDay(page: Page, monthDay: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^\\w+day, ${monthDay}(,|$)`) });
}

export function getDayDots(page: Page, monthDay: string): Locator {
  return getDay(page, monthDay).getByTestId('day-dots').locator('> *');
}
