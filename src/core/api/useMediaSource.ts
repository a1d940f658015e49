import { useMemo } from 'react';

import { useServices } from '../services/ServicesContext';
import type { MediaSource } from '../services/types';
import { useAppSelector } from '../storeHooks';

/** Turns the API path of a protected file into a source for an image, audio or video view. */
export function useMediaSource(path: string | null | undefined): MediaSource | undefined {
  const services = useServices();
  const token = useAppSelector(state => state.session.token);
  return useMemo(
    () =>
      path && token ? services.buildMediaSource(`${services.serverUrl}${path}`, token) : undefined,
    [path, services, token],
  );
}
