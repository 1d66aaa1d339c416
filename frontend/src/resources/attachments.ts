import type {
  Attachment,
  AttachmentsListApiArg,
  PatchedAttachmentRequest,
} from '../services/generated/api';
import { type Resource, TIMESTAMP_ORDERINGS } from '../store/resource';
import { includesText } from '../utils/text';

/** Renaming and deleting work offline. Adding follows an upload, so it never queues. */
export const attachmentsResource: Resource<
  Attachment,
  AttachmentsListApiArg,
  PatchedAttachmentRequest
> = {
  name: 'attachments',
  defaults: {
    name: '',
    fileId: '',
    url: '',
    contentType: '',
    sizeBytes: 0,
    uploaderName: null,
    contactId: null,
    dealId: null,
  },
  getLabel: (attachment) => attachment.name,
  filters: { search: (attachment, search) => includesText(attachment.name, search) },
  orderings: TIMESTAMP_ORDERINGS,
  defaultOrdering: '-createdAt',
  formRoute: 'AttachmentForm',
  fieldLabelsKey: 'files.fields',
};
