import type { ArchiveFile } from '../../infrastructure/archives/createArchiveStream';
import { findReadableMedia } from '../../media/queries';
import type { AuditScope } from './AuditScope';

const EXTENSION_BY_CONTENT_TYPE: Partial<Record<string, string>> = { 'image/jpeg': 'jpg', 'video/quicktime': 'mov' };

/** Opens a photo or a clip as `<directory>/<key>.<extension>`. It has no content if it has not been uploaded, or is lost. */
export async function openMediaFile(
  { dependencies: { database, mediaStore }, caller }: AuditScope,
  directory: string,
  key: string,
  description: string,
): Promise<ArchiveFile> {
  const media = await findReadableMedia(database, caller, key);
  if (!media) return { path: `${directory}/${key}`, description, content: null };
  const extension = EXTENSION_BY_CONTENT_TYPE[media.contentType] ?? media.contentType.split('/')[1];
  return {
    path: `${directory}/${key}.${extension}`,
    description,
    content: mediaStore.openFile(media.companyId, key),
    isCompressed: true,
  };
}
