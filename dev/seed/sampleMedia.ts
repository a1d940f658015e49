import { readFile } from 'node:fs/promises';
import path from 'node:path';

/** The picture and the video are drawn and the voice note is synthesized; none is a recording. */
const SAMPLE_MEDIA = {
  photo: { type: 'image', fileName: 'shades.png', mimeType: 'image/png' },
  video: { type: 'video', fileName: 'shades.mp4', mimeType: 'video/mp4' },
  voiceNote: { type: 'audio', fileName: 'voice-note.ogg', mimeType: 'audio/ogg; codecs=opus' },
  document: { type: 'document', fileName: 'Invoice-0117.txt', mimeType: 'text/plain' },
} as const;

export type SampleMediaName = keyof typeof SAMPLE_MEDIA;

export function getSampleMediaPath(name: SampleMediaName): string {
  return path.join(__dirname, 'media', SAMPLE_MEDIA[name].fileName);
}

/** Uploads a sample file to the mock server, for a customer to send. */
export async function uploadSampleMedia(mockServerUrl: string, name: SampleMediaName) {
  const { type, fileName, mimeType } = SAMPLE_MEDIA[name];
  const response = await fetch(`${mockServerUrl}/customer/media`, {
    method: 'POST',
    headers: { 'Content-Type': mimeType },
    body: await readFile(getSampleMediaPath(name)),
  });
  const { id } = (await response.json()) as { id: string };
  return { type, id, fileName: type === 'document' ? fileName : undefined };
}
