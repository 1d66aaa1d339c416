import { useServices } from '../contexts/ServicesContext';
import { useWorkspace } from '../contexts/WorkspaceContext';
import type { DocumentService } from '../services/deviceDocuments';

const TIMEOUT_MS = 60_000;

export interface DocumentRequest {
  /** An API path that answers with a file. */
  url: string;
  params?: object;
  name: string;
}

/** Returns a function that downloads a PDF or a CSV with the session, then shares or prints it. */
export function useDocumentDownload(): (
  request: DocumentRequest,
  action?: keyof DocumentService,
) => Promise<void> {
  const { client } = useWorkspace();
  const { documents } = useServices();
  return async ({ url, params, name }, action = 'shareDocument') => {
    const options = { params, responseType: 'arraybuffer', timeout: TIMEOUT_MS } as const;
    const { data, headers } = await client.get<ArrayBuffer>(url, options);
    const contentType = String(headers['content-type']).replace(/;.*/, '');
    await documents[action]({ name, contentType, content: data });
  };
}
