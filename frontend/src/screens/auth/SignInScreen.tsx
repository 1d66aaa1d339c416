import { useState } from 'react';

import { CodeStep } from '../../components/auth/CodeStep';
import { EmailStep, type LinkRequest } from '../../components/auth/EmailStep';

export function SignInScreen() {
  const [request, setRequest] = useState<LinkRequest>();
  const [isSent, setIsSent] = useState(false);
  if (request && isSent) return <CodeStep request={request} onBack={() => setIsSent(false)} />;
  return (
    <EmailStep
      previous={request}
      onSent={(sentRequest) => {
        setRequest(sentRequest);
        setIsSent(true);
      }}
    />
  );
}
