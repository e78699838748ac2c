import type { Page } from '@playwright/test';

/** A string must be the whole name or text. */
type Name = string | RegExp;

export const button = (page: Page, name: Name) => page.getByRole('button', { name, exact: true });

export const tap = (page: Page, name: Name) => button(page, name).click();

/** Taps a button in the open sheet or dialog, whatever the screen beneath has of the same name. */
export const tapInSheet = (page: Page, name: Name) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

export const field = (page: Page, name: Name) => page.getByRole('textbox', { name, exact: true });

/** Leaves out the screens that are covered. */
export const shown = (page: Page, text: Name) =>
  page.getByText(text, { exact: true }).filter({ visible: true });
