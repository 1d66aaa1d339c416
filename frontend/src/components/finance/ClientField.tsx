import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRecord } from '../../hooks/useRecord';
import { contactsResource } from '../../resources/contacts';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { RecordSheet } from '../common/RecordSheet';
import { CONTACT_CHOICE } from '../contacts/ContactField';
import { FieldMessage } from '../form/FieldMessage';
import type { FieldProps } from '../form/types';

interface ClientFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** Shown for a contact that is not on the phone. */
  fallbackName?: string | null;
  /** Called when one client replaces another. */
  onChange?(): void;
}

/** Chooses who a document is for. Without a client, it starts with the picker open. */
export function ClientField<Values extends FieldValues>(props: ClientFieldProps<Values>) {
  const { control, name, label, fallbackName, onChange } = props;
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const contact = useRecord(contactsResource, field.value).data;
  const [isChoosing, setIsChoosing] = useState(!field.value);
  const clientName = contact?.displayName ?? fallbackName;
  return (
    <View>
      <Card>
        <ListRow
          title={clientName || t('finance.chooseClient')}
          titleColor={clientName ? undefined : 'primary'}
          subtitle={clientName && (contact?.company || label)}
          leading={clientName ? <Avatar name={clientName} /> : <IconTile icon="account-plus" />}
          hasChevron
          onPress={() => setIsChoosing(true)}
        />
      </Card>
      <FieldMessage error={fieldState.error?.message} />
      <RecordSheet
        {...CONTACT_CHOICE}
        isVisible={isChoosing}
        title={label}
        onSelect={({ id }) => {
          if (field.value && id !== field.value) onChange?.();
          field.onChange(id);
        }}
        onClose={() => setIsChoosing(false)}
      />
    </View>
  );
}
