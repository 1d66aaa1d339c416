import type {
  SavedRepliesListApiArg,
  SavedReply,
  SavedReplyRequest,
} from '../services/generated/api';
import type { Resource } from '../store/resource';
import { foldText, includesText } from '../utils/text';

export const savedRepliesResource: Resource<SavedReply, SavedRepliesListApiArg, SavedReplyRequest> =
  {
    name: 'saved-replies',
    defaults: { title: '', body: '' },
    getLabel: (reply) => reply.title,
    filters: { search: (reply, search) => includesText(reply.title, search) },
    orderings: { title: (reply) => foldText(reply.title) },
    defaultOrdering: 'title',
    formRoute: 'SavedReplyForm',
    fieldLabelsKey: 'inbox.fields',
  };
