import * as Linking from 'expo-linking';
import { useState } from 'react';

import { CodeStep } from '../../components/auth/CodeStep';
import { EmailStep, type LinkRequest } from '../../components/auth/EmailStep';

/** Reads the link of an invitation, `sign-in?server=…&email=…`, which only fills in the form. */
function parseInvitation(url: string | null): LinkRequest | undefined {
  const { server, email } = (url && Linking.parse(url).queryParams) || {};
  return typeof server === 'string' && typeof email === 'string'
    ? { email, serverUrl: server }
    : undefined;
}

export function SignInScreen() {
  const [request, setRequest] = useState<LinkRequest>();
  const [isSent, setIsSent] = useState(false);
  const invitation = parseInvitation(Linking.useLinkingURL());
  if (request && isSent) return <CodeStep request={request} onBack={() => setIsSent(false)} />;
  return (
    <EmailStep
      key={invitation?.email}
      previous={request ?? invitation}
      onSent={(sentRequest) => {
        setRequest(sentRequest);
        setIsSent(true);
      }}
    />
  );
}
