import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as v from 'valibot';

import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { FileRow } from '../../components/files/FileRow';
import { FileSourceSheet } from '../../components/files/FileSourceSheet';
import { UploadSheet } from '../../components/files/UploadSheet';
import { useUploads } from '../../components/files/useUploads';
import { FieldMessage } from '../../components/form/FieldMessage';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { MissingAccessNotice } from '../../components/portal/MissingAccessNotice';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useRecord } from '../../hooks/useRecord';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import { contactsResource } from '../../resources/contacts';
import { api } from '../../services/generated/api';
import type { StoredFile } from '../../services/uploads';
import { createResolver, requiredId, requiredText } from '../../utils/validation';

const schema = v.object({ title: requiredText(200), fileId: requiredId });

export default function ContractFormScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { contactId } = useRouteParams<'ContractForm'>();
  const contact = useRecord(contactsResource, contactId).data;
  const [sendContract] = api.useContractsCreateMutation();
  const form = useForm({
    resolver: createResolver(schema),
    defaultValues: { title: '', fileId: null },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'fileId' });
  const [file, setFile] = useState<StoredFile>();
  const sourceSheet = useDisclosure();
  const { uploads, addFiles } = useUploads({
    onUploaded(storedFile) {
      setFile(storedFile);
      field.onChange(storedFile.id);
      if (form.getValues('title') !== '') return;
      form.setValue('title', storedFile.name.replace(/\.\w+$/, ''), { shouldValidate: true });
    },
  });
  return (
    <FormScreen
      title={t('portal.hub.sendContract')}
      subtitle={contact?.displayName}
      form={form}
      submitLabel={t('portal.hub.sendForSignature')}
      onSubmit={async ({ title, fileId }) => {
        // The file's id doubles as the contract's, so a retry cannot send the contract twice.
        const id = String(fileId);
        await sendContract({ contractRequest: { id, fileId: id, title, contactId } }).unwrap();
        return () => navigation.replace('Contract', { id });
      }}
    >
      {contact && <MissingAccessNotice contact={contact} />}
      {file && (
        <Card>
          <FileRow file={file} />
        </Card>
      )}
      <Card variant="padded">
        <View>
          <Button
            variant="tonal"
            icon="tray-arrow-up"
            label={t(file ? 'portal.hub.replaceDocument' : 'portal.hub.chooseDocument')}
            onPress={sourceSheet.open}
          />
          <FieldMessage error={fieldState.error?.message} help={t('portal.hub.documentHelp')} />
        </View>
        <TextField control={form.control} name="title" label={t('portal.hub.contractTitle')} />
      </Card>
      <FileSourceSheet {...sourceSheet.props} onPick={addFiles} />
      <UploadSheet uploads={uploads} />
    </FormScreen>
  );
}
