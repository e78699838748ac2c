/** A tone is an ink and the pastel ground that it sits on. Every ink also reads on a card and on the page. */
export type Tone = 'primary' | 'accent' | 'purple' | 'green' | 'amber' | 'blue' | 'slate' | 'red';

const lightColors = {
  page: '#F7F8FC',
  card: '#FFFFFF',
  border: '#E5E7EB',
  text: '#111827',
  secondary: '#374151',
  muted: '#636A78',
  primary: '#1E2B6B',
  onPrimary: '#FFFFFF',
  accent: '#C2410C',
  onAccent: '#FFFFFF',
  danger: '#B91C1C',
  onDanger: '#FFFFFF',
  link: '#5348F5',
  field: '#F8F9FD',
  fieldBorder: '#7A8ABC',
  header: '#151D4F',
  heroEnd: '#2D3E8A',
  onNavy: '#FFFFFF',
  onNavyMuted: '#C7CDEB',
  onNavyAccent: '#FB923C',
  onNavyWash: 'rgba(255, 255, 255, 0.12)',
  brandOrange: '#F97316',
  welcomeSky: '#CFE0FF',
  scrim: 'rgba(9, 12, 33, 0.55)',
};

export type ColorName = keyof typeof lightColors;

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Record<ColorName, string>;
  tones: Record<Tone, { ink: string; ground: string }>;
}

export const lightTheme: Theme = {
  scheme: 'light',
  colors: lightColors,
  tones: {
    primary: { ink: '#1E2B6B', ground: '#E9ECF8' },
    accent: { ink: '#C2410C', ground: '#FFF7ED' },
    purple: { ink: '#5348F5', ground: '#F0EEFF' },
    green: { ink: '#15803D', ground: '#F0FDF4' },
    amber: { ink: '#B45309', ground: '#FFFBEB' },
    blue: { ink: '#1D4ED8', ground: '#EFF6FF' },
    slate: { ink: '#475569', ground: '#F1F5F9' },
    red: { ink: '#B91C1C', ground: '#FEF2F2' },
  },
};

export const darkTheme: Theme = {
  scheme: 'dark',
  colors: {
    ...lightColors,
    page: '#0B0F24',
    card: '#161B36',
    border: '#2A3156',
    text: '#F3F4F8',
    secondary: '#D0D4E4',
    muted: '#A0A7C2',
    primary: '#B4C0FF',
    onPrimary: '#10163A',
    accent: '#FB923C',
    onAccent: '#231003',
    danger: '#FCA5A5',
    onDanger: '#2E0909',
    link: '#B3AEFF',
    field: '#10152E',
    fieldBorder: '#6B77AB',
    welcomeSky: '#1B2660',
    scrim: 'rgba(0, 0, 0, 0.7)',
  },
  tones: {
    primary: { ink: '#B4C0FF', ground: '#252D5A' },
    accent: { ink: '#FDBA74', ground: '#3B2416' },
    purple: { ink: '#B9B4FF', ground: '#2A2660' },
    green: { ink: '#6EE7A0', ground: '#12332A' },
    amber: { ink: '#FCD34D', ground: '#382C14' },
    blue: { ink: '#93C5FD', ground: '#172B55' },
    slate: { ink: '#CBD5E1', ground: '#283049' },
    red: { ink: '#FCA5A5', ground: '#401C28' },
  },
};
