import { iftaRoutes } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, ErrorNotice, QueryView, ScreenLayout, showToast } from '../../src/components/common';
import { AdjustmentList } from '../../src/components/ifta/AdjustmentList';
import { FilingProblemList } from '../../src/components/ifta/FilingProblemList';
import { MidQuarterRateList } from '../../src/components/ifta/MidQuarterRateList';
import { useAsyncAction } from '../../src/hooks/useAsyncAction';
import { useFormatter } from '../../src/hooks/useFormatter';
import { useQuarter } from '../../src/hooks/useQuarter';
import { useMutationSender, useServerQuery } from '../../src/hooks/useServerQuery';
import { useServices } from '../../src/hooks/useServices';
import { pickTextFile } from '../../src/lib/imports/pickImportFile';

export default function IftaReviewScreen(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { documents } = useServices().adapters;
  const sendMutation = useMutationSender();
  const quarter = useQuarter();
  const query = useServerQuery(iftaRoutes.getReport, { query: { quarter } });

  const rateImport = useAsyncAction(async () => {
    const text = await pickTextFile(documents);
    if (text === null) return;
    const imported = await sendMutation(iftaRoutes.importRates, { body: { text } });
    showToast(t('ifta.ratesImported', { quarter: formatter.formatQuarter(imported.quarter) }));
  });

  return (
    <ScreenLayout title={t('ifta.review')} subtitle={formatter.formatQuarter(quarter)} onRefresh={query.refetch}>
      <QueryView query={query}>
        {(report) => (
          <>
            <FilingProblemList report={report} />
            <AdjustmentList report={report} />
            <MidQuarterRateList report={report} />
          </>
        )}
      </QueryView>
      <ErrorNotice error={rateImport.error} />
      <Button
        variant="secondary"
        icon="download-outline"
        label={t('ifta.importRates')}
        isBusy={rateImport.isRunning}
        onPress={rateImport.run}
      />
      <AppText variant="detail">{t('ifta.importRatesText')}</AppText>
    </ScreenLayout>
  );
}
