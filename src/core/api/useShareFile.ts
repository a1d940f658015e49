import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@shared/hooks';

import { useServices } from '../services/ServicesContext';
import { useAppSelector } from '../storeHooks';

/** Downloads a protected file and opens the share sheet with it. A failure is shown as a toast. */
export function useShareFile() {
  const { t } = useTranslation();
  const { buildMediaSource, files, serverUrl } = useServices();
  const { showFailure } = useToast();
  const token = useAppSelector(state => state.session.token ?? '');
  const [isSharing, setIsSharing] = useState(false);

  const shareFile = async (path: string, fileName: string) => {
    setIsSharing(true);
    await files
      .shareRemoteFile(buildMediaSource(`${serverUrl}${path}`, token), fileName)
      .catch(() => showFailure(t('downloadFailed')));
    setIsSharing(false);
  };

  return { shareFile, isSharing };
}
