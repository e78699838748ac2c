import type { Page } from '@playwright/test';

/** A string must be the whole name or text. */
type Name = string | RegExp;

export const button = (page: Page, name: Name) => page.getByRole('button', { name, exact: true });

export const tap = (page: Page, name: Name) => button(page, name).click();

/** Taps a button in the open sheet or dialog, whatever the screen beneath has of the same name. */
export const tapInSheet = (page: Page, name: Name) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

export const field = (page: Page, name: Name) => page.getByRole('textbox', { name, exact: true });

export const row = (page: Page, title: string) => button(page, new RegExp(`^${title}`));

export const chip = (page: Page, name: string) => page.getByRole('radio', { name });

export const heading = (page: Page, name: Name) => page.getByRole('heading', { name, exact: true });

/** Any text that holds this. Covered screens are left out, since when a tab is drawn ahead is a matter of timing. */
export const words = (page: Page, text: Name, options?: { exact: boolean }) =>
  page.getByText(text, options).filter({ visible: true });

export const shown = (page: Page, text: Name) => words(page, text, { exact: true });
