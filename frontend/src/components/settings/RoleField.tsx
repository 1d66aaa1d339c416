import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useWorkspace } from '../../contexts/WorkspaceContext';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import type { FieldProps } from '../form/types';
import { listRoleOptions } from './options';

/** Shows every role that the user may give, with what each can do. */
export function RoleField<Values extends FieldValues>({
  control,
  name,
  label,
}: FieldProps<Values>) {
  const { t } = useTranslation();
  const { role } = useWorkspace();
  const { field } = useController({ control, name });
  return (
    <Section title={label}>
      <Card>
        {listRoleOptions(role, t).map((option) => (
          <ListRow
            key={option.value}
            title={option.label}
            subtitle={option.description}
            subtitleLines={0}
            isSelected={option.value === field.value}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </Card>
    </Section>
  );
}
