import { useWorkspace } from '../contexts/WorkspaceContext';
import { screens } from '../features/registry';
import { openRoute, useAppNavigation } from '../navigation/routes';

/** Returns a function that gives the handler to open a record, if the role has a screen for it. */
export function useOpenRecord(): (resourceName: string, id: string) => (() => void) | undefined {
  const navigation = useAppNavigation();
  const { role } = useWorkspace();
  return (resourceName, id) => {
    const screen = screens.find(
      (each) => each.resourceName === resourceName && each.roles.includes(role),
    );
    return screen && (() => openRoute(navigation, screen.name, { id }));
  };
}
