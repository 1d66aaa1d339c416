import { i18n } from '../i18n';
import type { PatchedThreadRequest, Thread, ThreadsListApiArg } from '../services/generated/api';
import type { Resource } from '../store/resource';
import { formatList } from '../utils/lists';
import { formatPhone, includesText } from '../utils/text';

export function getThreadTitle(thread: Thread): string {
  if (thread.kind === 'team') return thread.subject;
  if (thread.kind === 'direct')
    return formatList(thread.participantNames) || i18n.t('inbox.formerMember');
  // A contact without a name has its phone number as its display name.
  return (
    formatPhone(thread.contactName ?? '') ||
    thread.addressName ||
    formatPhone(thread.address) ||
    i18n.t('inbox.unknownSender')
  );
}

/** Assigning, closing and renaming work offline. Creating a thread is a send, which never queues. */
export const threadsResource: Resource<Thread, ThreadsListApiArg, PatchedThreadRequest> = {
  name: 'threads',
  defaults: {
    kind: 'external',
    channel: 'email',
    address: '',
    addressName: '',
    subject: '',
    status: 'open',
    contactId: null,
    contactName: null,
    assigneeId: null,
    participantIds: [],
    participantNames: [],
    unreadBy: [],
    preview: '',
    lastMessageAt: '',
    lastAuthorId: null,
    lastAuthorName: null,
    lastMessageStatus: null,
    isUnread: false,
  },
  getLabel: getThreadTitle,
  filters: {
    search: (thread, search) =>
      includesText(`${getThreadTitle(thread)} ${thread.subject} ${thread.preview}`, search),
    unassigned: (thread) => thread.kind === 'external' && thread.assigneeId === null,
    unread: (thread) => thread.isUnread,
  },
  orderings: { lastMessageAt: (thread) => thread.lastMessageAt },
  defaultOrdering: '-lastMessageAt',
  fieldLabelsKey: 'inbox.fields',
};
