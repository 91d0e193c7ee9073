import { RefusalError } from '@dutyline/core';
import { File, type DownloadOptions } from 'expo-file-system';
import type { MediaSource } from './types';

export function downloadFile(
  { uri, headers }: MediaSource,
  destination: File,
  options: DownloadOptions = {},
): Promise<File> {
  return File.downloadFileAsync(uri, destination, { ...options, headers, idempotent: true }).catch((error: unknown) => {
    throw new RefusalError('download_failed', `downloading ${destination.name} failed`, { cause: error });
  });
}
