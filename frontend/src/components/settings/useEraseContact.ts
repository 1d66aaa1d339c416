import { useTranslation } from 'react-i18next';

import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { type Contact, useContactsEraseCreateMutation } from '../../services/generated/api';
import { recordsReceived } from '../../store/records';

/** Returns a function that asks, erases the contact, and resolves with whether it did. */
export function useEraseContact(): (
  contact: Pick<Contact, 'id' | 'displayName'>,
) => Promise<boolean> {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const [createErasure] = useContactsEraseCreateMutation();
  const { runConfirmed } = useConfirmedAction();
  return ({ id, displayName: name }) =>
    runConfirmed(
      {
        title: t('settings.erasure.question', { name }),
        message: t('settings.erasure.description'),
        confirmLabel: t('settings.erasure.confirm'),
      },
      async () => {
        await createErasure({ id }).unwrap();
        const removal = { name: 'contacts', removedIds: [id], requestedAt: Date.now() };
        store.dispatch(recordsReceived({ ...removal, records: [] }));
      },
      t('settings.erasure.erased'),
    );
}
