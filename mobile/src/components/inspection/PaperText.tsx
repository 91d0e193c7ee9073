import type { ReactNode } from 'react';
import { PAPER_COLOR } from '../../constants/theme';
import { AppText, type AppTextProps } from '../common';

export function PaperText({ isSecondary, ...props }: AppTextProps & { isSecondary?: boolean }): ReactNode {
  return <AppText variant="detail" color={isSecondary ? PAPER_COLOR.secondaryText : PAPER_COLOR.text} {...props} />;
}
