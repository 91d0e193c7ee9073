import { PAPER_COLOR } from '@dutyline/core';
import type { ReactNode } from 'react';
import { AppText, type AppTextProps } from '../common';

/** At a larger scale, a licence number or an odometer reading breaks across lines in its column. */
const MAX_FONT_SCALE = 1.1;

export function PaperText({ isSecondary, ...props }: AppTextProps & { isSecondary?: boolean }): ReactNode {
  return (
    <AppText
      variant="detail"
      color={isSecondary ? PAPER_COLOR.secondaryText : PAPER_COLOR.text}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
    />
  );
}
