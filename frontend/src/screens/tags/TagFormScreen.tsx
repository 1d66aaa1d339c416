import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { Card } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { MAX_TAG_LENGTH } from '../../components/tags/TagPicker';
import { useTagActions } from '../../components/tags/useTagActions';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useRouteParams } from '../../navigation/routes';
import { useTagsListQuery } from '../../services/generated/api';
import { createResolver, requiredText } from '../../utils/validation';

const schema = v.object({ newName: requiredText(MAX_TAG_LENGTH) });

export default function TagFormScreen() {
  const { t } = useTranslation();
  const { name } = useRouteParams<'TagForm'>();
  const { renameTag } = useTagActions();
  const form = useForm({ resolver: createResolver(schema), defaultValues: { newName: name } });
  const newName = useWatch({ control: form.control, name: 'newName' }).trim();
  const { data } = useTagsListQuery({ search: useDebouncedValue(newName), limit: 200 });
  const isMerge = newName !== name && Boolean(data?.results.some((tag) => tag.name === newName));

  return (
    <FormScreen
      title={t('tags.rename')}
      subtitle={name}
      form={form}
      submitLabel={isMerge ? t('duplicates.merge') : undefined}
      onSubmit={(values) => renameTag(name, values.newName, isMerge)}
    >
      <Card variant="padded">
        <TextField control={form.control} name="newName" label={t('tags.name')} autoFocus />
      </Card>
      {isMerge ? (
        <Notice
          tone="warning"
          icon="call-merge"
          message={t('tags.mergeMessage', { name, newName })}
        />
      ) : (
        <Notice message={t('tags.renameHint')} />
      )}
    </FormScreen>
  );
}
