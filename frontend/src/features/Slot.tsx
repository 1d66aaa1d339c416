import { type ComponentType, createElement } from 'react';

import { useWorkspace } from '../contexts/WorkspaceContext';
import { listContributions } from './registry';
import type { SlotName, SlotProps } from './types';

interface SlotComponentProps<Name extends SlotName> {
  name: Name;
  props: SlotProps[Name];
}

/** Renders the components that features have contributed to `name`, for the user's role. */
export function Slot<Name extends SlotName>({ name, props }: SlotComponentProps<Name>) {
  const { role } = useWorkspace();
  return listContributions('slots', role)
    .filter((contribution) => contribution.slot === name)
    .map(({ getComponent }, index) =>
      createElement(getComponent() as ComponentType<object>, { key: index, ...props }),
    );
}
