import { groupBy, iftaRoutes, joinLines, listFilingProblems, type IftaReport } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { useNames } from '../../hooks/useNames';
import { useMutationSender } from '../../hooks/useServerQuery';
import { describeFilingProblem } from '../../lib/ifta/problemText';
import { ConfirmSheet, Notice } from '../common';

export function FileReturnSheet({ report, onClose }: { report: IftaReport; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const sendMutation = useMutationSender();
  const { getTruckName } = useNames();
  const problems = listFilingProblems(report).map((problem) =>
    describeFilingProblem(problem, { t, formatter }, getTruckName),
  );
  const problemLines = [...groupBy(problems, ({ title }) => title)].map(([title, group]) =>
    group.length > 1 ? `${title} (${group.length})` : title,
  );

  return (
    <ConfirmSheet
      title={t('ifta.markFiled')}
      text={t('ifta.fileText')}
      confirmLabel={t('ifta.confirmFile')}
      onConfirm={() => sendMutation(iftaRoutes.file, { body: { quarter: report.quarter } })}
      onClose={onClose}
    >
      {problems.length > 0 && (
        <Notice
          tone="warning"
          title={t('ifta.problemCount', { count: problems.length })}
          text={joinLines(...problemLines)}
        />
      )}
    </ConfirmSheet>
  );
}
