import { Avatar } from '../frontend/src/components/common/Avatar';
import { Card } from '../frontend/src/components/common/Card';
import { ListRow } from '../frontend/src/components/common/ListRow';
import { Section } from '../frontend/src/components/common/Section';
import { useSession } from '../frontend/src/contexts/SessionContext';
import { useOnlineAction } from '../frontend/src/hooks/useOnlineAction';
import { mailboxUrl, serverUrl } from './addresses';
import demoAccounts from './demoAccounts.json';
import { readSignInMail } from './mailbox';

/** Signs a demo user in through the real magic link, read from the development mailbox. */
export function DemoUsers() {
  const session = useSession();
  const { runAction } = useOnlineAction();

  async function signIn(email: string): Promise<void> {
    await session.createClient(serverUrl, null).post('/auth/magic', { email });
    const { token } = await readSignInMail(mailboxUrl, email);
    await session.signIn(serverUrl, { token });
  }

  return (
    <Section title="Demo users">
      <Card>
        {demoAccounts.map(({ name, email, description }) => (
          <ListRow
            key={email}
            title={name}
            subtitle={description}
            leading={<Avatar name={name} />}
            hasChevron
            onPress={() => void runAction(() => signIn(email))}
          />
        ))}
      </Card>
    </Section>
  );
}
