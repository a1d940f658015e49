import type { FetchBaseQueryError } from '@reduxjs/toolkit/query';

import type { AppThunk } from '@store/types';

import type { PickedFile } from '../services/types';
import { tokenRejected } from './apiActions';

interface Upload {
  path: string;
  file: PickedFile;
  /** Receives the uploaded fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/**
 * Posts `file` as the multipart field "file". It uses XMLHttpRequest because fetch reports no
 * upload progress, and rejects with the same error shape as the generated endpoints.
 */
export function uploadFile<Response>({
  path,
  file,
  onProgress,
}: Upload): AppThunk<Promise<Response>> {
  return (dispatch, getState, { services }) =>
    new Promise((resolve, reject: (error: FetchBaseQueryError) => void) => {
      const token = getState().session.token ?? '';
      const request = new XMLHttpRequest();
      request.open('POST', `${services.serverUrl}${path}`);
      request.setRequestHeader('Authorization', `Bearer ${token}`);
      request.responseType = 'json';
      request.upload.onprogress = event => onProgress?.(event.loaded / event.total);
      request.onerror = () => reject({ status: 'FETCH_ERROR', error: `Upload to ${path} failed` });
      request.onload = () => {
        if (request.status === 401) {
          dispatch(tokenRejected(token));
        }
        if (request.status < 300) {
          resolve(request.response);
        } else {
          reject({ status: request.status, data: request.response });
        }
      };
      const body = new FormData();
      body.append('file', file.formPart);
      request.send(body);
    });
}
