import { useRef, useState } from 'react';

import { useListAttachmentLimitsQuery } from '@core/api';
import type { Attachment, Conversation } from '@core/api';
import { uploadFile } from '@core/api/uploadFile';
import type { PickedFile } from '@core/services/types';
import { useAppDispatch } from '@core/storeHooks';
import { useErrorMessages, useToast } from '@shared/hooks';

import { findFileError } from '../services/files';

export interface Upload {
  file: PickedFile;
  /** Set for a recording. */
  durationMs?: number;
  /** From 0 to 1. */
  progress: number;
  attachment?: Attachment;
  errorMessage?: string;
}

/** Uploads the one file that the composer holds. */
export function useAttachmentUpload({ id, platform }: Conversation) {
  const dispatch = useAppDispatch();
  const { describeCode, describeError } = useErrorMessages();
  const { showFailure } = useToast();
  const { data: limits } = useListAttachmentLimitsQuery(
    { platform },
    { refetchOnMountOrArgChange: false },
  );
  const [upload, setUpload] = useState<Upload>();
  const currentFile = useRef<PickedFile>(undefined);

  /** Resolves with undefined if the file is refused or removed, or its upload fails. */
  const startUpload = async (file: PickedFile, durationMs?: number) => {
    const fileError = limits && findFileError(file, limits.items);
    if (fileError) {
      showFailure(describeCode(fileError.code, fileError.details));
      return undefined;
    }
    const updateUpload = (changes: Partial<Upload>) =>
      setUpload(current => (current?.file === file ? { ...current, ...changes } : current));
    currentFile.current = file;
    setUpload({ file, durationMs, progress: 0 });
    try {
      const path = `/conversations/${id}/attachments?durationMs=${durationMs ?? ''}`;
      const attachment = await dispatch(
        uploadFile<Attachment>({ path, file, onProgress: progress => updateUpload({ progress }) }),
      );
      updateUpload({ attachment });
      return currentFile.current === file ? attachment : undefined;
    } catch (error) {
      updateUpload({ errorMessage: describeError(error) });
      return undefined;
    }
  };

  const clearUpload = () => {
    currentFile.current = undefined;
    setUpload(undefined);
  };

  return { upload, startUpload, clearUpload };
}
