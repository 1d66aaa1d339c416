import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openRoute, useAppNavigation } from '../../navigation/routes';
import { layout } from '../../styles/layout';
import type { AnyResource } from '../../store/resource';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { RecordField } from '../form/RecordField';
import type { BlockValues } from './blockSchema';

interface LinkedRecordFieldsProps {
  control: Control<BlockValues>;
  name: 'formId' | 'bookingPageId';
  resource: AnyResource;
}

/** Chooses the block's form or booking page, and leads to the screen that creates or edits one. */
export function LinkedRecordFields({ control, name, resource }: LinkedRecordFieldsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const id = useWatch({ control, name });
  const openEditor = (params?: object) =>
    resource.formRoute && openRoute(navigation, resource.formRoute, params);
  return (
    <Card variant="padded">
      <RecordField
        {...{ control, name, resource }}
        label={t(`sites.linked.${name}.label`)}
        params={{}}
      />
      <View style={layout.wrap}>
        {id && (
          <Button
            variant="text"
            icon="pencil-outline"
            label={t('common.edit')}
            onPress={() => openEditor({ id })}
          />
        )}
        <Button
          variant="text"
          icon="plus"
          label={t(`sites.linked.${name}.create`)}
          onPress={() => openEditor({ returnsOnSave: true })}
        />
      </View>
    </Card>
  );
}
