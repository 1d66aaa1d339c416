import { CodePromptSheet } from '../components/auth/CodePromptSheet';
import { useSessionState } from '../contexts/SessionContext';
import { useSignInLink } from '../hooks/useSignInLink';
import { MembershipsLoader } from '../screens/auth/MembershipsLoader';
import { NoOrganizationScreen } from '../screens/auth/NoOrganizationScreen';
import { OrganizationPickerScreen } from '../screens/auth/OrganizationPickerScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { TwoStepRequiredScreen } from '../screens/auth/TwoStepRequiredScreen';
import { WorkspaceRoot } from './WorkspaceRoot';

/** Chooses between sign-in, the organization picker and the workspace. */
function SessionContent() {
  const { serverUrl, token, user, memberships, activeMembershipId } = useSessionState();
  if (!token || !user) return <SignInScreen />;
  if (!memberships) return <MembershipsLoader />;
  if (memberships.length === 0) return <NoOrganizationScreen />;
  const membership = memberships.find(({ id }) => id === activeMembershipId);
  if (!membership) return <OrganizationPickerScreen />;
  const key = [serverUrl, user.id, membership.id, membership.role].join();
  if (membership.needsTwoStep) {
    return <TwoStepRequiredScreen key={key} organizationName={membership.organization.name} />;
  }
  return <WorkspaceRoot key={key} user={user} membership={membership} />;
}

export function SessionRoot() {
  useSignInLink();
  return (
    <>
      <SessionContent />
      <CodePromptSheet />
    </>
  );
}
