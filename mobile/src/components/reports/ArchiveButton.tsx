import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MediaSource } from '../../adapters/types';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { Button, ErrorNotice, ProgressText } from '../common';

const BYTES_PER_MEGABYTE = 1e6;

interface ArchiveButtonProps {
  label: string;
  fileName: string;
  getSource: () => Promise<MediaSource>;
}

/** Downloads a ZIP file to the phone's storage and shares it. Leaving the screen cancels the download. */
export function ArchiveButton({ label, fileName, getSource }: ArchiveButtonProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { documents } = useServices().adapters;
  const [byteCount, setByteCount] = useState(0);
  const cancellation = useRef<AbortController>(null);
  useEffect(() => () => cancellation.current?.abort(), []);

  const download = useAsyncAction(async () => {
    setByteCount(0);
    cancellation.current = new AbortController();
    await documents.shareZip(fileName, await getSource(), {
      onProgress: setByteCount,
      signal: cancellation.current.signal,
    });
  });
  const megabytes = formatter.formatNumber(byteCount / BYTES_PER_MEGABYTE, { maximumFractionDigits: 1 });
  return (
    <>
      <ErrorNotice error={download.error} />
      {download.isRunning && <ProgressText text={t('auditArchive.progress', { megabytes })} />}
      <Button icon="archive-outline" label={label} disabled={download.isRunning} onPress={download.run} />
    </>
  );
}
