import type { DutyStatus } from '@dutyline/core';
import type { TextStyle } from 'react-native';

/** Each text and status colour has a contrast of at least 4.5:1 on the three surfaces; theme.test.ts checks it. */
export const COLOR = {
  background: '#0E1114',
  card: '#171B20',
  raised: '#21272E',
  border: '#2F3740',
  backdrop: '#000000B3',
  text: '#F4F1EA',
  secondaryText: '#A9B1BB',
  /** For text on an accent, status or error fill. */
  inverseText: '#0E1114',
  accent: '#8DB9DD',
  success: '#7FCB9F',
  warning: '#F2A65A',
  error: '#F08A80',
  stale: '#7C858F',
} as const;

export const STATUS_COLOR: Record<DutyStatus, string> = {
  OFF: '#E2E6EB',
  SB: '#B5A6E0',
  D: '#7FCB9F',
  ON: '#E3C57E',
  PC: '#7CCBD0',
  YM: '#D6A98A',
};

export const SPACING = { xs: 4, sm: 8, md: 12, gutter: 16, lg: 24, xl: 32 } as const;
export const CORNER = { control: 12, card: 18, sheet: 24, pill: 999 } as const;
export const ICON_SIZE = { small: 15, regular: 22, large: 40 } as const;
export const TOUCH_TARGET = 48;

export const DISPLAY_FONT = 'Fraunces_600SemiBold';

export const TYPOGRAPHY = {
  hero: { fontFamily: DISPLAY_FONT, fontSize: 84, lineHeight: 98 },
  total: { fontFamily: DISPLAY_FONT, fontSize: 34, lineHeight: 42 },
  title: { fontFamily: DISPLAY_FONT, fontSize: 27, lineHeight: 34 },
  heading: { fontFamily: DISPLAY_FONT, fontSize: 21, lineHeight: 28 },
  body: { fontSize: 16, lineHeight: 22 },
  emphasis: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 19 },
  badge: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  overline: { fontSize: 11, lineHeight: 16, fontWeight: '600', letterSpacing: 0.9, textTransform: 'uppercase' },
  axis: { fontSize: 11, lineHeight: 14, fontWeight: '500' },
} satisfies Record<string, TextStyle>;

/** Returns the translucent fill and border that go behind text in `color`. */
export function getTintStyle(color: string): { backgroundColor: string; borderColor: string } {
  return { backgroundColor: `${color}1F`, borderColor: `${color}70` };
}

/** From this width, screens have two columns or two panes. */
export const WIDE_LAYOUT_WIDTH = 700;
export const MAX_FORM_WIDTH = 640;
export const LIST_PANE_WIDTH = 360;
