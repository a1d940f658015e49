import { useState } from 'react';

import { useToast } from '@shared/hooks';

import { useServices } from '../services/ServicesContext';
import { useAppDispatch } from '../storeHooks';
import { api } from './generated';
import type { addTagTypes } from './generated';
import { uploadFile } from './uploadFile';

/** Posts a picture from the photo library to `path`, then refreshes the queries with `tag`. */
export function useImageUpload(path: string, tag: (typeof addTagTypes)[number]) {
  const dispatch = useAppDispatch();
  const { files } = useServices();
  const { showApiError } = useToast();
  const [isUploading, setIsUploading] = useState(false);

  const uploadImage = async () => {
    try {
      const file = await files.pickImage();
      if (file) {
        setIsUploading(true);
        await dispatch(uploadFile({ path, file }));
        dispatch(api.util.invalidateTags([tag]));
      }
    } catch (error) {
      showApiError(error);
    }
    setIsUploading(false);
  };

  return { uploadImage, isUploading };
}
