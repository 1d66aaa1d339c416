import type { TFunction } from 'i18next';

import type { Feature } from '../../features/types';
import type { TimelineEntry } from '../../services/generated/api';
import { formatList } from '../../utils/lists';
import { joinDetails } from '../../utils/text';

/** A workflow runs as its author, so `source` takes precedence over `actorName`. */
function describeActor({ source, actorName }: TimelineEntry, t: TFunction): string | undefined {
  if (source === 'workflow') return t('contacts.events.byWorkflow');
  return actorName ? t('common.byName', { name: actorName }) : undefined;
}

function getNoteTitle({ source, actorName }: TimelineEntry, t: TFunction): string {
  if (source === 'workflow') return t('contacts.events.workflowNote');
  return actorName ? t('contacts.events.note', { name: actorName }) : t('contacts.note');
}

export const contactTimelineRows: Feature['timelineRows'] = {
  'contact.created': (entry, t) => ({
    icon: 'account-plus',
    tone: 'success',
    title: t('contacts.events.created'),
    subtitle: describeActor(entry, t),
  }),
  'contact.updated': (entry, t) => {
    const { fields = [], addedTags = [] } = entry.data as Partial<Record<string, string[]>>;
    const subtitle = describeActor(entry, t);
    const tagsTitle =
      addedTags.length > 0
        ? t('contacts.events.tagsAdded', { count: addedTags.length, names: formatList(addedTags) })
        : t('contacts.events.tagsChanged');
    if (fields.join() === 'tags') return { icon: 'tag', tone: 'info', title: tagsTitle, subtitle };
    const title = joinDetails(t('contacts.events.updated'), fields.includes('tags') && tagsTitle);
    return { icon: 'account-edit', tone: 'neutral', title, subtitle };
  },
  'note.created': (entry, t) => ({
    icon: 'note-text',
    tone: 'warning',
    title: getNoteTitle(entry, t),
    subtitle: String(entry.data.excerpt ?? ''),
  }),
};
