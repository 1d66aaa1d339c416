import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useRouteParams } from '../../navigation/routes';
import { toApiError } from '../../services/apiError';
import { api } from '../../services/generated/api';
import { Notice } from '../common/Notice';

/** Redeems the code that an OAuth 2 sign-in returned, and reports the result. */
export function OauthResult() {
  const { t } = useTranslation();
  const { code, state, error: denial } = useRouteParams<'Mailbox'>() ?? {};
  const [createConnection, { isSuccess, error }] = api.useMailboxConnectionCreateMutation();

  useEffect(() => {
    if (code && state) void createConnection({ mailboxConnectionRequest: { code, state } });
  }, [createConnection, code, state]);

  if (denial) return <Notice tone="warning" message={t('inbox.mailbox.denied')} />;
  if (error) return <Notice tone="error" message={toApiError(error).message} />;
  if (isSuccess)
    return <Notice tone="success" icon="check" message={t('inbox.mailbox.connected')} />;
  return code ? <Notice message={t('inbox.mailbox.connecting')} /> : null;
}
