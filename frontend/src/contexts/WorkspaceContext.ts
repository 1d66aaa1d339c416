import type { Organization, User } from '../services/generated/api';
import type { Workspace } from '../store/workspace';
import type { Role } from '../utils/roles';
import { createRequiredContext } from './createRequiredContext';

export interface ActiveWorkspace extends Workspace {
  user: User;
  organization: Organization;
  role: Role;
}

export const [WorkspaceProvider, useWorkspace] =
  createRequiredContext<ActiveWorkspace>('workspace');
