import type { TFunction } from 'i18next';
import type { ComponentType } from 'react';

import type { IconName } from '../components/common/Icon';
import type { TranslationKey } from '../i18n';
import type { RouteName } from '../navigation/routes';
import type { Contact, Deal, Home, TimelineEntry } from '../services/generated/api';
import type { AnyResource } from '../store/resource';
import type { Tone } from '../styles/tokens';
import type { Role } from '../utils/roles';

interface Contribution {
  roles: readonly Role[];
  /** Lower numbers come first. */
  order: number;
}

/** Written as `() => require('…').default`, so that a module is evaluated on first use. */
type ComponentLoader<Props = object> = () => ComponentType<Props>;

export interface ScreenDefinition {
  name: RouteName;
  /** Its deep link, such as `contacts/:id`. */
  path: string;
  roles: readonly Role[];
  getComponent: ComponentLoader;
  /** The resource whose records this screen shows, given `{ id }`. Timeline rows open it. */
  resourceName?: string;
}

export interface TabDefinition extends Contribution {
  name: string;
  path: string;
  labelKey: TranslationKey;
  icon: IconName;
  activeIcon: IconName;
  getComponent: ComponentLoader;
  /** Drawn over the icon. It renders a CountBadge. */
  getBadge?: ComponentLoader;
}

export interface MenuItem extends Contribution {
  /** The first three are grids of tiles on More. `settings` is its list of rows. */
  section: 'work' | 'grow' | 'deliver' | 'settings';
  route: RouteName;
  labelKey: TranslationKey;
  icon: IconName;
  tone: Tone;
}

export interface HomeSlotProps {
  home: Home;
  requestedAt: number;
}

/** The props of each slot, through which a feature adds a component to another's screen. */
export interface SlotProps {
  /** Mounted, and invisible, while the workspace is open. */
  background: object;
  homeAction: object;
  homeHeader: object;
  homeKpi: HomeSlotProps;
  homeSection: HomeSlotProps;
  /** Below "Add contact" on an empty list. */
  contactsEmptyAction: object;
  /** A MenuRow in the menu of the Contacts tab. */
  contactsMenu: object;
  /** A MenuRow in a contact's menu. */
  contactMenu: { contact: Contact };
  /** A Chip at the bottom of a contact's score card. */
  contactScoreAction: { contact: Contact };
  dealSection: { deal: Deal };
}

export type SlotName = keyof SlotProps;

type SlotContribution = {
  [Name in SlotName]: Contribution & { slot: Name; getComponent: ComponentLoader<SlotProps[Name]> };
}[SlotName];

interface ContactTab extends Contribution {
  labelKey: TranslationKey;
  /** Renders a PagedList or a ScrollContent, with `header` as its first element. */
  getComponent: ComponentLoader<ContactTabProps>;
}

export interface ContactTabProps {
  contact: Contact;
  header: React.ReactElement;
}

export interface TimelineRow {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle?: string;
  /** The record that the row opens, where that is not the event's own. */
  target?: Pick<TimelineEntry, 'resource' | 'recordId'>;
}

/** What one module adds to the app. */
export interface Feature {
  screens?: ScreenDefinition[];
  tabs?: TabDefinition[];
  menuItems?: MenuItem[];
  slots?: SlotContribution[];
  contactTabs?: ContactTab[];
  resources?: AnyResource[];
  /** Describes each event type, such as `deal.won`, for the contact's timeline. */
  timelineRows?: Record<string, (entry: TimelineEntry, t: TFunction) => TimelineRow>;
  /** The further API tags to refetch when a resource changes or a socket event arrives. */
  dependentTags?: Record<string, string[]>;
}
