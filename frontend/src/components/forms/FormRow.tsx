import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/routes';
import type { Form } from '../../services/generated/api';
import { formatNumber } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { SyncStatus } from '../common/SyncStatus';

export function FormRow({ form }: { form: Form }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const count = form.submissionCount;
  return (
    <ListRow
      title={form.name}
      subtitle={
        <SyncStatus recordId={form.id}>
          {joinDetails(
            t('forms.submissionCount', { count, number: formatNumber(count) }),
            t('forms.fieldCount', { count: form.fields.length }),
          )}
        </SyncStatus>
      }
      leading={<IconTile icon="form-select" tone="warning" />}
      hasChevron
      onPress={() => navigation.navigate('Form', { id: form.id })}
    />
  );
}
