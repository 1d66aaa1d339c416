import { useAttachmentsCreateMutation } from '../../services/generated/api';
import { useUploads } from './useUploads';

export function useAttachmentUploads(parent: { contactId: string } | { dealId: string }) {
  const [createAttachment] = useAttachmentsCreateMutation();
  return useUploads({
    // The file's id doubles as the attachment's, so a retry cannot attach the file twice.
    onUploaded: ({ id }) =>
      createAttachment({ attachmentRequest: { id, fileId: id, ...parent } }).unwrap(),
  });
}
