import Big from 'big.js';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';

import { Card } from '../../components/common/Card';
import { QueryScreen } from '../../components/common/QueryScreen';
import { ContactField } from '../../components/contacts/ContactField';
import { CustomValuesSection } from '../../components/customFields/CustomValuesSection';
import { LostReasonChips, MAX_LOST_REASON_LENGTH } from '../../components/deals/LostReasonChips';
import { CurrencyField } from '../../components/form/CurrencyField';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { MemberField } from '../../components/form/MemberField';
import { RecordFormLoader } from '../../components/form/RecordFormLoader';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useCustomFields } from '../../hooks/useCustomFields';
import { previewStage } from '../../hooks/useMoveDeal';
import { usePipelines } from '../../hooks/usePipelines';
import { useRecord } from '../../hooks/useRecord';
import { useSaveRecord } from '../../hooks/useRecordActions';
import { useRouteParams } from '../../navigation/routes';
import { contactsResource } from '../../resources/contacts';
import { dealsResource } from '../../resources/deals';
import type { CustomField, Deal, Pipeline } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { createCustomValuesSchema } from '../../utils/customValues';
import { formatDecimalInput, parseDecimalInput } from '../../utils/money';
import {
  createResolver,
  optionalAmount,
  optionalId,
  optionalText,
  requiredText,
} from '../../utils/validation';

const createSchema = (customFields: CustomField[]) =>
  v.object({
    title: requiredText(200),
    contactId: optionalId,
    value: optionalAmount,
    currency: v.string(),
    pipelineId: v.string(),
    stageId: v.string(),
    lostReason: optionalText(MAX_LOST_REASON_LENGTH),
    closeDate: v.nullable(v.string()),
    ownerId: optionalId,
    customValues: createCustomValuesSchema(customFields),
  });

type DealValues = v.InferOutput<ReturnType<typeof createSchema>>;

interface DealFormProps {
  deal?: Deal;
  pipelines: Pipeline[];
  title: string;
}

function useDefaultValues({ deal, pipelines }: DealFormProps): DealValues {
  const { user, organization } = useWorkspace();
  const params = useRouteParams<'DealForm'>();
  if (deal)
    return {
      ...dealsResource.defaults,
      ...deal,
      lostReason: deal.lostReason ?? '',
      value: formatDecimalInput(deal.value),
    };
  const hasStage = ({ stages }: Pipeline) => stages.some(({ id }) => id === params?.stageId);
  const pipeline = pipelines.find(hasStage) ?? pipelines[0];
  return {
    title: '',
    contactId: params?.contactId ?? null,
    value: '',
    currency: organization.currency,
    pipelineId: pipeline?.id ?? '',
    stageId: params?.stageId ?? pipeline?.stages[0]?.id ?? '',
    lostReason: '',
    closeDate: null,
    ownerId: user.id,
    customValues: {},
  };
}

function DealForm(props: DealFormProps) {
  const { deal, pipelines, title } = props;
  const { t } = useTranslation();
  const saveDeal = useSaveRecord(dealsResource, deal);
  const customFields = useCustomFields('deal').items;
  const form = useForm({
    resolver: createResolver(createSchema(customFields)),
    defaultValues: useDefaultValues(props),
  });
  const { control } = form;
  const [pipelineId, stageId, contactId, lostReason] = useWatch({
    control,
    name: ['pipelineId', 'stageId', 'contactId', 'lostReason'],
  });
  const contact = useRecord(contactsResource, contactId).data;
  const listStages = (id: string) => pipelines.find((pipeline) => pipeline.id === id)?.stages ?? [];
  const stage = listStages(pipelineId).find(({ id }) => id === stageId);
  const isLost = stage?.kind === 'lost';
  const bindField = (name: Exclude<keyof DealValues, 'customValues'>) => ({
    control,
    name,
    label: t(`deals.fields.${name}`),
  });

  async function submitDeal(values: DealValues): Promise<void> {
    const amount = parseDecimalInput(values.value) ?? '0';
    await saveDeal(
      {
        ...values,
        lostReason: isLost ? values.lostReason : '',
        value: deal && Big(deal.value).eq(amount) ? deal.value : amount,
      },
      {
        contactName: contactId && (contact?.displayName ?? deal?.contactName),
        ...(stage && stage.id !== deal?.stageId && previewStage(stage)),
      },
    );
  }

  return (
    <FormScreen title={title} form={form} onSubmit={submitDeal}>
      <Card variant="padded">
        <TextField {...bindField('title')} autoFocus={!deal} />
        <ContactField {...bindField('contactId')} fallbackText={deal?.contactName} isClearable />
        <View style={layout.columns}>
          <TextField {...bindField('value')} kind="decimal" style={layout.fill} />
          <CurrencyField {...bindField('currency')} style={styles.currency} />
        </View>
      </Card>
      <Card variant="padded">
        {pipelines.length > 1 && (
          <SelectField
            {...bindField('pipelineId')}
            options={pipelines.map(({ id, name }) => ({ value: id, label: name }))}
            onSelect={(id) =>
              id !== pipelineId && form.setValue('stageId', listStages(id)[0]?.id ?? '')
            }
          />
        )}
        <SelectField
          {...bindField('stageId')}
          options={listStages(pipelineId).map(({ id, name }) => ({ value: id, label: name }))}
        />
        {isLost && (
          <>
            <TextField {...bindField('lostReason')} maxLength={MAX_LOST_REASON_LENGTH} />
            <LostReasonChips
              value={lostReason}
              onChange={(reason) => form.setValue('lostReason', reason, { shouldDirty: true })}
            />
          </>
        )}
        <DateField {...bindField('closeDate')} isClearable />
        <MemberField {...bindField('ownerId')} isClearable />
      </Card>
      <CustomValuesSection control={control} name="customValues" fields={customFields} />
    </FormScreen>
  );
}

export default function DealFormScreen() {
  const { t } = useTranslation();
  const id = useRouteParams<'DealForm'>()?.id;
  const title = t(id ? 'deals.edit' : 'deals.new');
  const list = usePipelines();
  return (
    <QueryScreen
      isForm
      query={{ ...list, data: list.items.length > 0 ? list.items : undefined }}
      title={title}
    >
      {(pipelines) => (
        <RecordFormLoader resource={dealsResource} id={id} title={title}>
          {(deal) => <DealForm {...{ deal, pipelines, title }} />}
        </RecordFormLoader>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  currency: { width: 112 },
});
