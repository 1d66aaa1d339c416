import type { Role } from '../utils/roles';
import { features } from './index';
import type { Feature, SlotName } from './types';

type OrderedKey = 'tabs' | 'menuItems' | 'slots' | 'contactTabs';

export const screens = features.flatMap((feature) => feature.screens ?? []);
export const resources = features.flatMap((feature) => feature.resources ?? []);
export const timelineRows: NonNullable<Feature['timelineRows']> = Object.assign(
  {},
  ...features.map((feature) => feature.timelineRows),
);

export function listContributions<Key extends OrderedKey>(key: Key, role: Role) {
  return features
    .flatMap((feature): NonNullable<Feature[Key]>[number][] => feature[key] ?? [])
    .filter((contribution) => contribution.roles.includes(role))
    .sort((first, second) => first.order - second.order);
}

/** Lists the tags to refetch for a changed resource or an event type. Any change can reach Home. */
export function listDependentTags(name: string): string[] {
  const tags = features.flatMap((feature) => feature.dependentTags?.[name] ?? []);
  return [name, 'home', 'timeline', ...tags];
}

export function hasSlotContent(name: SlotName, role: Role): boolean {
  return listContributions('slots', role).some((contribution) => contribution.slot === name);
}
