import type { DocumentService, GeneratedDocument } from '../frontend/src/services/deviceDocuments';

function createUrl({ content, contentType }: GeneratedDocument): string {
  return URL.createObjectURL(new Blob([content], { type: contentType }));
}

/** Downloads in place of the share sheet, and opens a tab in place of the print preview. */
export const browserDocuments: DocumentService = {
  async shareDocument(generated) {
    const attributes = { href: createUrl(generated), download: generated.name };
    Object.assign(document.createElement('a'), attributes).click();
  },
  printDocument: async (generated) => window.open(createUrl(generated)),
};
