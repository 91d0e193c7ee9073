import { toSafeFileName } from '@dutyline/core';
import type { ReactNode } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { Button } from './Button';
import { ErrorNotice } from './Notice';
import { Row } from './Row';

interface ExportButtonsProps {
  /** Without an extension. */
  fileName: string;
  /** Without it, only CSV is offered. */
  buildHtml?: () => string;
  downloadCsv: () => Promise<string>;
}

export function ExportButtons({ fileName, buildHtml, downloadCsv }: ExportButtonsProps): ReactNode {
  const { documents } = useServices().adapters;
  const safeName = toSafeFileName(fileName);
  const pdfSharing = useAsyncAction((html: string) => documents.sharePdf(`${safeName}.pdf`, html));
  const csvSharing = useAsyncAction(async () => documents.shareCsv(`${safeName}.csv`, await downloadCsv()));
  return (
    <>
      <ErrorNotice error={pdfSharing.error ?? csvSharing.error} />
      <Row>
        {buildHtml && (
          <Button
            grows
            variant="secondary"
            icon="share-outline"
            label="PDF"
            isBusy={pdfSharing.isRunning}
            onPress={() => pdfSharing.run(buildHtml())}
          />
        )}
        <Button
          grows
          variant="secondary"
          icon="share-outline"
          label="CSV"
          isBusy={csvSharing.isRunning}
          onPress={csvSharing.run}
        />
      </Row>
    </>
  );
}
