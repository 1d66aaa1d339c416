import type { AxiosInstance } from 'axios';
import moment from 'moment';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../contexts/SessionContext';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';

const PATHS = { account: '/me/deletion-request', organization: '/organization/deletion-request' };

interface DeletionCardProps {
  subject: keyof typeof PATHS;
  /** The organization's name, where it is the subject. */
  name?: string;
  dueAt: string | null;
  /** Passed in, since a user without an organization has no workspace. */
  client: AxiosInstance;
}

export function DeletionCard({ subject, name = '', dueAt, client }: DeletionCardProps) {
  const { t } = useTranslation();
  const { refreshAccount } = useSession();
  const { runAction, runConfirmed, isRunning } = useConfirmedAction();

  const requestDeletion = () =>
    runConfirmed(
      {
        title: t(`settings.deletion.${subject}.question`, { name }),
        message: t('settings.deletion.delay'),
        confirmLabel: t('settings.deletion.confirm'),
      },
      () => client.post(PATHS[subject]).then(refreshAccount),
    );
  const cancelDeletion = () =>
    runAction(
      () => client.delete(PATHS[subject]).then(refreshAccount),
      t('settings.deletion.cancelled'),
    );

  return (
    <Card variant="padded">
      <Text variant="heading" role="heading">
        {t(`settings.deletion.${subject}.heading`)}
      </Text>
      <Text color="secondary">{t(`settings.deletion.${subject}.description`)}</Text>
      {dueAt && (
        <Notice
          tone="warning"
          icon="calendar-clock"
          message={t(`settings.deletion.${subject}.scheduled`, {
            name,
            date: moment(dueAt).format('LL'),
          })}
        />
      )}
      <Button
        variant={dueAt ? 'filled' : 'outlined'}
        tone="error"
        label={t(
          dueAt ? `settings.deletion.${subject}.cancel` : `settings.deletion.${subject}.request`,
        )}
        isLoading={isRunning}
        onPress={() => void (dueAt ? cancelDeletion() : requestDeletion())}
      />
    </Card>
  );
}
