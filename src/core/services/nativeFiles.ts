import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';

import type { FileService, PickedFile } from './types';

// The platforms accept JPEG but not HEIC, and limit images to 5 MB.
const IMAGE_OPTIONS: ImagePicker.ImagePickerOptions = {
  quality: 0.7,
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

function createPickedFile(
  uri: string,
  name: string,
  mimeType = 'application/octet-stream',
  sizeBytes?: number,
): PickedFile {
  return { uri, name, mimeType, sizeBytes, formPart: { uri, name, type: mimeType } };
}

function readImageResult({ assets }: ImagePicker.ImagePickerResult): PickedFile | null {
  const asset = assets?.[0];
  return asset
    ? createPickedFile(
        asset.uri,
        asset.fileName ?? Paths.basename(asset.uri),
        asset.mimeType,
        asset.fileSize,
      )
    : null;
}

export const nativeFiles: FileService = {
  async pickImage() {
    return readImageResult(await ImagePicker.launchImageLibraryAsync(IMAGE_OPTIONS));
  },
  async pickImageOrVideo() {
    return readImageResult(
      await ImagePicker.launchImageLibraryAsync({
        ...IMAGE_OPTIONS,
        mediaTypes: ['images', 'videos'],
      }),
    );
  },
  async takePhoto() {
    await ImagePicker.requestCameraPermissionsAsync();
    return readImageResult(await ImagePicker.launchCameraAsync(IMAGE_OPTIONS));
  },
  async pickDocument(mimeTypes = ['*/*']) {
    const asset = (await getDocumentAsync({ type: mimeTypes })).assets?.[0];
    return asset ? createPickedFile(asset.uri, asset.name, asset.mimeType, asset.size) : null;
  },
  async readRecording(uri) {
    return createPickedFile(uri, 'recording.m4a', 'audio/mp4');
  },
  async shareRemoteFile({ uri, headers }, fileName) {
    const destination = new File(Paths.cache, Paths.basename(fileName));
    await File.downloadFileAsync(uri, destination, { headers, idempotent: true });
    await shareAsync(destination.uri);
  },
};
