import type { TFunction } from 'i18next';

import { callsResource } from '../resources/calls';
import { savedRepliesResource } from '../resources/savedReplies';
import { threadsResource } from '../resources/threads';
import type { Call, Message, TimelineEntry } from '../services/generated/api';
import { CHANNEL_ICONS } from '../utils/messages';
import { STAFF_ROLES, TEAM_ROLES } from '../utils/roles';
import { joinDetails } from '../utils/text';
import type { Feature, TimelineRow } from './types';

declare module '../navigation/routes' {
  interface RouteParams {
    Thread: { id: string };
    NewMessage: { contactId: string; channel?: 'email' | 'sms' };
    OriginalEmail: { id: string; subject?: string };
    ChannelForm: { id?: string } | undefined;
    SavedReplies: undefined;
    SavedReplyForm: { id?: string } | undefined;
    CallForm: { id?: string; contactId?: string };
    Dial: { contactId: string };
    /** An OAuth 2 sign-in returns to this screen with these parameters. */
    Mailbox: { code?: string; state?: string; error?: string } | undefined;
  }
}

function describeMessage(verb: 'received' | 'sent') {
  return ({ data }: TimelineEntry, t: TFunction): TimelineRow => {
    const channel = data.channel as Message['channel'];
    return {
      icon: CHANNEL_ICONS[channel],
      tone: verb === 'received' ? 'teal' : 'info',
      title: t(`inbox.events.${verb}.${channel}`),
      subtitle: joinDetails(String(data.subject), String(data.excerpt)),
      target: { resource: 'threads', recordId: String(data.threadId) },
    };
  };
}

export const inboxFeature: Feature = {
  resources: [threadsResource, savedRepliesResource, callsResource],
  dependentTags: {
    'message.new': ['threads'],
    'thread.updated': ['threads'],
    providers: ['mailbox'],
  },
  tabs: [
    {
      name: 'Inbox',
      path: 'inbox',
      labelKey: 'inbox.title',
      icon: 'inbox-outline',
      activeIcon: 'inbox',
      roles: STAFF_ROLES,
      order: 40,
      getComponent: () => require('../screens/inbox/InboxScreen').default,
      getBadge: () => require('../components/inbox/InboxBadge').default,
    },
  ],
  screens: [
    {
      name: 'Thread',
      path: 'threads/:id',
      resourceName: 'threads',
      roles: STAFF_ROLES,
      getComponent: () => require('../screens/inbox/ThreadScreen').default,
    },
    {
      name: 'NewMessage',
      path: 'new-message/:contactId',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/inbox/NewMessageScreen').default,
    },
    {
      name: 'OriginalEmail',
      path: 'messages/:id',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/inbox/OriginalEmailScreen').default,
    },
    {
      name: 'ChannelForm',
      path: 'channel-form/:id?',
      roles: STAFF_ROLES,
      getComponent: () => require('../screens/inbox/ChannelFormScreen').default,
    },
    {
      name: 'SavedReplies',
      path: 'saved-replies',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/inbox/SavedRepliesScreen').default,
    },
    {
      name: 'SavedReplyForm',
      path: 'saved-reply-form/:id?',
      resourceName: 'saved-replies',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/inbox/SavedReplyFormScreen').default,
    },
    {
      name: 'CallForm',
      path: 'calls/:id?',
      resourceName: 'calls',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/inbox/CallFormScreen').default,
    },
    {
      name: 'Dial',
      path: 'dial/:contactId',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/inbox/DialScreen').default,
    },
    {
      name: 'Mailbox',
      path: 'mailbox',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/inbox/MailboxScreen').default,
    },
  ],
  slots: [
    {
      slot: 'homeKpi',
      roles: STAFF_ROLES,
      order: 5,
      getComponent: () => require('../components/inbox/UnreadKpi').default,
    },
    {
      slot: 'homeSection',
      roles: STAFF_ROLES,
      order: 30,
      getComponent: () => require('../components/inbox/UnreadThreadsSection').default,
    },
    {
      slot: 'contactMenu',
      roles: TEAM_ROLES,
      order: 10,
      getComponent: () => require('../components/inbox/LogCallMenuRow').default,
    },
  ],
  contactTabs: [
    {
      labelKey: 'inbox.messages',
      roles: TEAM_ROLES,
      order: 50,
      getComponent: () => require('../components/inbox/ContactMessagesTab').default,
    },
  ],
  timelineRows: {
    'message.received': describeMessage('received'),
    'message.sent': describeMessage('sent'),
    'call.logged': ({ data }, t) => ({
      icon: data.outcome === 'connected' ? 'phone' : 'phone-missed',
      tone: 'violet',
      title: joinDetails(
        t(`inbox.calls.events.${data.outcome as Call['outcome']}`),
        Boolean(data.durationMinutes) && t('inbox.calls.minutes', { number: data.durationMinutes }),
      ),
      subtitle: String(data.excerpt),
    }),
  },
};
