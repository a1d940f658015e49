import { createNativeServices } from '@core/services/createNativeServices';
import type { FileService, PickedFile, DeviceServices } from '@core/services/types';

import { createFakeNotifications } from '../fakeNotifications';
import { browser } from './browser';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';
import { createPreviewLinks } from './previewLinks';

/** A browser cannot set headers on these requests; the preview proxy moves the token into one. */
function appendAccessToken(url: string, token: string): string {
  return `${url}${url.includes('?') ? '&' : '?'}access_token=${token}`;
}

/** A browser's FormData takes a Blob where React Native's takes a file URI. */
async function addBlob(file: PickedFile): Promise<PickedFile> {
  const blob = await (await fetch(file.uri)).blob();
  return {
    ...file,
    formPart: new File([blob], file.name, { type: file.mimeType, lastModified: Date.now() }),
  };
}

const attachBlob = (file: PickedFile | null) => file && addBlob(file);

function createPreviewFiles(files: FileService): FileService {
  return {
    pickImage: () => files.pickImage().then(attachBlob),
    pickImageOrVideo: () => files.pickImageOrVideo().then(attachBlob),
    takePhoto: () => files.pickImage().then(attachBlob),
    pickDocument: mimeTypes => files.pickDocument(mimeTypes).then(attachBlob),
    readRecording: uri => files.readRecording(uri).then(addBlob),
    async shareRemoteFile({ uri }, fileName) {
      const response = await fetch(uri);
      if (!response.ok) {
        throw new Error(`The download of ${fileName} returned status ${response.status}`);
      }
      const link = browser.document.createElement('a');
      link.href = URL.createObjectURL(await response.blob());
      link.download = fileName;
      link.click();
    },
  };
}

export function createPreviewServices(proxyUrl: string): DeviceServices {
  const services = createNativeServices(proxyUrl);
  return {
    ...services,
    secureStorage: services.storage,
    files: createPreviewFiles(services.files),
    notifications: createFakeNotifications(),
    links: createPreviewLinks(proxyUrl),
    DateTimePicker: PreviewDateTimePicker,
    openWebSocket: (url, token) => new WebSocket(appendAccessToken(url, token)),
    buildMediaSource: (url, token) => ({ uri: appendAccessToken(url, token) }),
  };
}
