import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { api, type Mailbox } from '../../services/generated/api';
import { createResolver, requiredEmail } from '../../utils/validation';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { TextField } from '../form/TextField';

const schema = v.object({ address: requiredEmail });

/** Opens the mail service's sign-in in the browser, which returns to the Mailbox screen. */
export function OauthSignIn({ mailbox }: { mailbox: Mailbox }) {
  const { t } = useTranslation();
  const { user } = useWorkspace();
  const openUrl = useOpenUrl();
  const [createAuthorization] = api.useMailboxAuthorizationCreateMutation();
  const form = useForm({
    resolver: createResolver(schema),
    defaultValues: { address: mailbox.emailAddress || user.email },
  });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form);
  const [isExpanded, setIsExpanded] = useState(false);

  function signIn(serverName: string): void {
    submitForm(async ({ address }) => {
      const mailboxAuthorizationRequest = { serverName, address };
      openUrl((await createAuthorization({ mailboxAuthorizationRequest }).unwrap()).url);
      setIsExpanded(false);
    });
  }

  if (mailbox.emailAddress && !mailbox.error && !isExpanded) {
    return (
      <Card>
        <ListRow
          leading={<IconTile icon="login" tone="neutral" />}
          title={t('inbox.mailbox.change')}
          trailing={<Icon name="chevron-down" />}
          onPress={() => setIsExpanded(true)}
        />
      </Card>
    );
  }

  return (
    <Section title={t('inbox.mailbox.oauthTitle')}>
      <Card variant="padded">
        {errorMessage && <Notice tone="error" message={errorMessage} />}
        <TextField
          control={form.control}
          name="address"
          kind="email"
          label={t('inbox.mailbox.address')}
          help={mailbox.emailAddress ? t('inbox.mailbox.replaces') : undefined}
        />
        {mailbox.oauthServerNames.map((name) => (
          <Button
            key={name}
            variant="tonal"
            icon="open-in-new"
            label={t('inbox.mailbox.signIn', { name })}
            disabled={isSubmitting}
            onPress={() => signIn(name)}
          />
        ))}
      </Card>
    </Section>
  );
}
