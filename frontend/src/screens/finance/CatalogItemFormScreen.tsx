import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as v from 'valibot';

import { Card } from '../../components/common/Card';
import {
  createCatalogLine,
  formatLineText,
  lineSchema,
  parseRateInput,
} from '../../components/finance/lines';
import { FormScreen } from '../../components/form/FormScreen';
import { RecordFormLoader } from '../../components/form/RecordFormLoader';
import { TextField } from '../../components/form/TextField';
import { useRecordActions, useSaveRecord } from '../../hooks/useRecordActions';
import { useRouteParams } from '../../navigation/routes';
import { catalogItemsResource } from '../../resources/catalogItems';
import type { CatalogItem } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { parseDecimalInput } from '../../utils/money';
import { createResolver } from '../../utils/validation';

const schema = v.pick(lineSchema, ['desc', 'unitPrice', 'taxRate']);

type ItemValues = v.InferOutput<typeof schema>;

function CatalogItemForm({ item, title }: { item?: CatalogItem; title: string }) {
  const { t } = useTranslation();
  const saveItem = useSaveRecord(catalogItemsResource, item);
  const { deleteRecord } = useRecordActions(catalogItemsResource);
  const defaultValues: ItemValues = item
    ? formatLineText(createCatalogLine(item))
    : { desc: '', unitPrice: '', taxRate: '' };
  const form = useForm({ resolver: createResolver(schema), defaultValues });
  const bindField = (name: keyof ItemValues) => ({
    control: form.control,
    name,
    label: t(`finance.fields.${name}`),
  });

  async function submitItem({ desc, unitPrice, taxRate }: ItemValues): Promise<void> {
    await saveItem({
      desc,
      unitPrice: parseDecimalInput(unitPrice) ?? '0',
      taxRate: parseRateInput(taxRate),
    });
  }

  return (
    <FormScreen
      title={title}
      form={form}
      onSubmit={submitItem}
      onDelete={item && (() => deleteRecord(item, t('finance.catalog.deleted')))}
    >
      <Card variant="padded">
        <TextField {...bindField('desc')} multiline autoFocus={!item} />
        <View style={layout.columns}>
          <TextField {...bindField('unitPrice')} kind="decimal" style={layout.fill} />
          <TextField {...bindField('taxRate')} kind="decimal" style={layout.fill} />
        </View>
      </Card>
    </FormScreen>
  );
}

export default function CatalogItemFormScreen() {
  const { t } = useTranslation();
  const id = useRouteParams<'CatalogItemForm'>()?.id;
  const title = t(id ? 'finance.catalog.edit' : 'finance.catalog.new');
  return (
    <RecordFormLoader resource={catalogItemsResource} id={id} title={title}>
      {(item) => <CatalogItemForm item={item} title={title} />}
    </RecordFormLoader>
  );
}
