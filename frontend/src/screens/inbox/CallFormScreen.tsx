import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';

import { Card } from '../../components/common/Card';
import { Chip } from '../../components/common/Chip';
import { Text } from '../../components/common/Text';
import { FormScreen } from '../../components/form/FormScreen';
import { RecordFormLoader } from '../../components/form/RecordFormLoader';
import { TextField } from '../../components/form/TextField';
import { useRecord } from '../../hooks/useRecord';
import { useRecordActions, useSaveRecord } from '../../hooks/useRecordActions';
import { useRouteParams } from '../../navigation/routes';
import { CALL_OUTCOMES, callsResource } from '../../resources/calls';
import { contactsResource } from '../../resources/contacts';
import type { Call } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { createResolver, integerText, optionalText } from '../../utils/validation';

const schema = v.object({
  outcome: v.picklist(CALL_OUTCOMES),
  durationMinutes: v.union([v.literal(''), integerText(0, 24 * 60)]),
  notes: optionalText(20_000),
});

function CallForm({ call, contactId }: { call?: Call; contactId: string }) {
  const { t } = useTranslation();
  const saveCall = useSaveRecord(callsResource, call);
  const { deleteRecord } = useRecordActions(callsResource);
  const { outcome, durationMinutes, notes } = call ?? callsResource.defaults;
  const form = useForm({
    resolver: createResolver(schema),
    defaultValues: { outcome, notes, durationMinutes: String(durationMinutes ?? '') },
  });
  const { control } = form;
  const { field } = useController({ control, name: 'outcome' });
  return (
    <FormScreen
      title={t(call ? 'inbox.calls.title' : 'inbox.calls.log')}
      subtitle={useRecord(contactsResource, contactId).data?.displayName}
      form={form}
      onSubmit={async (values) => {
        const minutes = values.durationMinutes ? Number(values.durationMinutes) : null;
        await saveCall({ ...values, contactId, durationMinutes: minutes });
      }}
      onDelete={call && (() => deleteRecord(call, t('inbox.calls.deleted')))}
    >
      <Card variant="padded">
        <Text variant="heading">{t('inbox.calls.question')}</Text>
        <View style={layout.wrap}>
          {CALL_OUTCOMES.map((value) => (
            <Chip
              key={value}
              label={t(`inbox.calls.outcomes.${value}`)}
              isSelected={value === field.value}
              onPress={() => field.onChange(value)}
            />
          ))}
        </View>
        <TextField
          control={control}
          name="durationMinutes"
          kind="integer"
          label={t('inbox.fields.durationMinutes')}
        />
        <TextField
          control={control}
          name="notes"
          label={t('inbox.fields.notes')}
          multiline
          contentStyle={styles.notes}
        />
      </Card>
    </FormScreen>
  );
}

export default function CallFormScreen() {
  const { t } = useTranslation();
  const { id, contactId = '' } = useRouteParams<'CallForm'>() ?? {};
  return (
    <RecordFormLoader resource={callsResource} id={id} title={t('inbox.calls.title')}>
      {(call) => <CallForm call={call} contactId={call?.contactId ?? contactId} />}
    </RecordFormLoader>
  );
}

const styles = StyleSheet.create({
  notes: { minHeight: 120 },
});
