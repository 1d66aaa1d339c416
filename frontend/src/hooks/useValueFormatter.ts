import { useTranslation } from 'react-i18next';

import { resources } from '../features/registry';
import type { Pipeline } from '../services/generated/api';
import { selectTable, useAppSelector } from '../store/workspaceStore';
import { formatDate, formatDateTime } from '../utils/dates';
import { formatList } from '../utils/lists';
import { useMembers } from './useMembers';

const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

/** Returns a function that puts any API value in the user's words: a name for an id, and so on. */
export function useValueFormatter(): (value: unknown) => string {
  const { t } = useTranslation();
  const { getName } = useMembers();
  const records = useAppSelector((state) => state.records);
  const pipelines = useAppSelector((state) => selectTable<Pipeline>(state, 'pipelines').byId);

  function describeId(id: string): string {
    const resource = resources.find(({ name }) => records[name]?.byId[id]);
    if (resource) return resource.getLabel(records[resource.name]?.byId[id]);
    const stages = Object.values(pipelines).flatMap((pipeline) => pipeline.stages);
    return stages.find((stage) => stage.id === id)?.name || getName(id) || t('sync.otherRecord');
  }

  function formatText(text: string): string {
    if (UUID_PATTERN.test(text)) return describeId(text);
    if (/^\d{4}-\d\d-\d\d$/.test(text)) return formatDate(text);
    if (/^\d{4}-\d\d-\d\dT[\d:.]+Z$/.test(text)) return formatDateTime(text);
    return text.replace(/<\/?[a-z][^>]*>/g, ' ').trim();
  }

  function formatValue(value: unknown): string {
    if (typeof value === 'boolean') return t(value ? 'common.yes' : 'common.no');
    if (Array.isArray(value)) return formatList(value.map(formatValue));
    if (typeof value !== 'object' || value === null) return formatText(String(value ?? ''));
    const { name, title, label, desc } = value as Record<string, unknown>;
    return formatValue(name ?? title ?? label ?? desc ?? Object.values(value));
  }

  return (value) => formatValue(value) || t('sync.emptyValue');
}
