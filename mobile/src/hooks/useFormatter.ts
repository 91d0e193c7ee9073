import { useTranslation } from 'react-i18next';
import { Formatter } from '../utils/formatters';
import { useAccount } from './useAccount';

export function useFormatter(): Formatter {
  const { t } = useTranslation();
  return new Formatter(t, useAccount().company.timezone);
}
