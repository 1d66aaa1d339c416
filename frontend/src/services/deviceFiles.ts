import * as DocumentPicker from 'expo-document-picker';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import * as Sharing from 'expo-sharing';
import * as WebBrowser from 'expo-web-browser';

import { prepareCacheFile } from './cacheFiles';

export type FileSource = 'camera' | 'library' | 'document';

export interface LocalFile {
  uri: string;
  name: string;
  contentType: string;
  sizeBytes?: number;
}

export interface RemoteFile {
  /** A signed URL, which needs no session. */
  url: string;
  name: string;
  contentType: string;
}

export interface PickOptions {
  isMultiple?: boolean;
  /** The MIME types that the document picker offers. */
  contentTypes?: string[];
}

export interface FileService {
  /** Resolves with no files if the user cancels, and with `denied` without the permission. */
  pickFiles(source: FileSource, options?: PickOptions): Promise<LocalFile[] | 'denied'>;
  appendToForm(form: FormData, fieldName: string, file: LocalFile): Promise<void>;
  /** Displays a PDF, text or media file. */
  viewFile(file: RemoteFile): Promise<unknown>;
  /** Downloads the file, and offers to save it or to open it in another app. */
  shareFile(file: RemoteFile): Promise<unknown>;
}

const UNKNOWN_CONTENT_TYPE = 'application/octet-stream';
const IMAGE_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  quality: 0.85,
  // iOS then hands over a JPEG in place of HEIC, which most browsers cannot display.
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

async function pickDocuments({ isMultiple, contentTypes }: PickOptions): Promise<LocalFile[]> {
  const { assets } = await DocumentPicker.getDocumentAsync({
    multiple: isMultiple,
    type: contentTypes ?? '*/*',
  });
  return (assets ?? []).map(({ uri, name, mimeType, size }) => ({
    uri,
    name,
    contentType: mimeType || UNKNOWN_CONTENT_TYPE,
    sizeBytes: size,
  }));
}

function toLocalFiles({ assets }: ImagePicker.ImagePickerResult): LocalFile[] {
  return (assets ?? []).map(({ uri, fileName, mimeType, fileSize }) => ({
    uri,
    name: fileName ?? 'photo.jpg',
    contentType: mimeType ?? 'image/jpeg',
    sizeBytes: fileSize,
  }));
}

export const deviceFiles: FileService = {
  async pickFiles(source, options = {}) {
    if (source === 'document') return pickDocuments(options);
    if (source === 'library') {
      // The system's picker runs outside the app, so it needs no permission.
      const libraryOptions = { ...IMAGE_OPTIONS, allowsMultipleSelection: options.isMultiple };
      return toLocalFiles(await ImagePicker.launchImageLibraryAsync(libraryOptions));
    }
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    return granted ? toLocalFiles(await ImagePicker.launchCameraAsync(IMAGE_OPTIONS)) : 'denied';
  },
  async appendToForm(form, fieldName, { uri, name, contentType }) {
    // React Native streams a part of this shape from the disk.
    form.append(fieldName, { uri, name, type: contentType } as unknown as Blob);
  },
  viewFile: ({ url }) => WebBrowser.openBrowserAsync(url),
  async shareFile({ url, name, contentType }) {
    const { uri } = await File.downloadFileAsync(url, prepareCacheFile('downloads', name));
    await Sharing.shareAsync(uri, { mimeType: contentType, dialogTitle: name });
  },
};
