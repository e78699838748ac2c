export const space = { xs: 4, sm: 8, md: 12, gutter: 16, lg: 24, xl: 32 } as const;

export const radius = { field: 10, button: 12, card: 16, chip: 22, sheet: 24, round: 999 } as const;

export const touchTarget = 44;
export const fieldHeight = 50;
export const headerHeight = 64;

/** Bottom padding that keeps a list's last row clear of a floating action. */
export const floatingClearance = 96;

export const maxWidth = { dialog: 400, sheet: 560, form: 720, list: 1080 } as const;

/** From this window width, the tab bar becomes a sidebar. */
export const sidebarBreakpoint = 1024;

export const shadow = {
  card: '0 2px 8px rgba(0, 0, 0, 0.06)',
  raised: '0 6px 20px rgba(9, 12, 33, 0.24)',
} as const;

/** Bars and badges have a fixed size, so their text grows less than the system's setting asks. */
export const barTextScale = 1.3;
