import type { PageAttachmentLimit } from '@core/api';
import type { PickedFile } from '@core/services/types';

export const BYTES_PER_KILOBYTE = 1024;
export const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Applies the server's limits before the upload, with the server's error codes. */
export function findFileError(
  { mimeType, sizeBytes = 0 }: PickedFile,
  limits: PageAttachmentLimit['items'],
): { code: string; details: Record<string, string> } | undefined {
  const limit = limits.find(({ mimeTypes }) => mimeTypes.includes(mimeType));
  if (!limit) {
    return {
      code: 'file_type_unsupported',
      details: { formats: limits.map(({ formats }) => formats).join(', ') },
    };
  }
  return sizeBytes > limit.maxMegabytes * BYTES_PER_MEGABYTE
    ? { code: 'file_too_large', details: { limit: String(limit.maxMegabytes) } }
    : undefined;
}

/** Names a file that has no name. The share sheet selects apps by the extension. */
export function buildFileName(mimeType: string): string {
  return mimeType.replace('/', '.').replace('quicktime', 'mov');
}
