import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

import { prepareCacheFile } from './cacheFiles';

/** A file that the server generated for this session, such as a PDF or a CSV. */
export interface GeneratedDocument {
  name: string;
  contentType: string;
  content: ArrayBuffer;
}

export interface DocumentService {
  /** Offers to save the document or to open it in another app. */
  shareDocument(document: GeneratedDocument): Promise<unknown>;
  /** Opens the system's print preview for a PDF. */
  printDocument(document: GeneratedDocument): Promise<unknown>;
}

/** Writes the document in place of the previous one, and returns its URI. */
function writeToCache({ name, content }: GeneratedDocument): string {
  const file = prepareCacheFile('documents', name);
  file.create();
  file.write(new Uint8Array(content));
  return file.uri;
}

export const deviceDocuments: DocumentService = {
  async shareDocument(document) {
    const options = { mimeType: document.contentType, dialogTitle: document.name };
    await Sharing.shareAsync(writeToCache(document), options);
  },
  async printDocument(document) {
    await Print.printAsync({ uri: writeToCache(document) }).catch((error: { code?: string }) => {
      // iOS rejects when the user closes the preview without printing.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    });
  },
};
