import { createEventUploader } from '../duty-log/eventUploader';
import type { Uploaders, UploadServices } from './uploadQueue';

export function createUploaders(services: UploadServices): Uploaders {
  return { event: createEventUploader(services) };
}
