import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useMembers } from '../../hooks/useMembers';
import type { Member, Thread } from '../../services/generated/api';
import { TEAM_ROLES } from '../../utils/roles';
import { includesText } from '../../utils/text';
import { Chip } from '../common/Chip';

interface MentionChipsProps {
  thread: Thread;
  /** What the user has typed after the "@". */
  query: string;
  onSelect(name: string): void;
}

function canRead(member: Member, thread: Thread): boolean {
  if (thread.kind === 'direct') return thread.participantIds.includes(member.userId);
  return thread.kind === 'team' || TEAM_ROLES.includes(member.role);
}

export function MentionChips({ thread, query, onSelect }: MentionChipsProps) {
  const { user } = useWorkspace();
  return useMembers()
    .members.filter((member) => member.userId !== user.id && member.status === 'active')
    .filter((member) => canRead(member, thread) && includesText(member.displayName, query))
    .map(({ userId, displayName }) => (
      <Chip key={userId} icon="at" label={displayName} onPress={() => onSelect(displayName)} />
    ));
}
