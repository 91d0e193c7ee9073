import { isHosException, type DutyEvent } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { joinDetails } from '../../utils/formatters';
import { Notice } from '../common';

export function ExceptionClaimNotice({ claim: { status, startAt, note } }: { claim: DutyEvent }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    isHosException(status) && (
      <Notice title={t(`exceptions.${status}.title`)} text={joinDetails(formatter.formatDateTime(startAt), note)} />
    )
  );
}
