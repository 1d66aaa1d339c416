import { api } from '../../services/generated/api';
import { type ImportJob, type ImportOptions, isDealImport } from './importData';

interface ImportRequests {
  previewImport(options: ImportOptions): Promise<unknown>;
  startImport(options: ImportOptions): Promise<unknown>;
  stopImport(): Promise<unknown>;
}

/** The requests of an import, on the endpoints of its kind of record. */
export function useImportRequests(job: ImportJob): ImportRequests {
  const { id } = job;
  const [previewContacts] = api.useContactImportsPreviewCreateMutation();
  const [startContacts] = api.useContactImportsStartCreateMutation();
  const [stopContacts] = api.useContactImportsStopCreateMutation();
  const [previewDeals] = api.useDealImportsPreviewCreateMutation();
  const [startDeals] = api.useDealImportsStartCreateMutation();
  const [stopDeals] = api.useDealImportsStopCreateMutation();
  if (isDealImport(job)) {
    return {
      previewImport: (options) => previewDeals({ id, dealImportOptionsRequest: options }).unwrap(),
      startImport: (options) => startDeals({ id, dealImportOptionsRequest: options }).unwrap(),
      stopImport: () => stopDeals({ id }).unwrap(),
    };
  }
  return {
    previewImport: (options) => previewContacts({ id, importOptionsRequest: options }).unwrap(),
    startImport: (options) => startContacts({ id, importOptionsRequest: options }).unwrap(),
    stopImport: () => stopContacts({ id }).unwrap(),
  };
}
