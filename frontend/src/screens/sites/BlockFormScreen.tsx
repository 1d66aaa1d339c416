import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { ImageField } from '../../components/files/ImageField';
import { FormScreen } from '../../components/form/FormScreen';
import { RecordFormLoader } from '../../components/form/RecordFormLoader';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import {
  applyBlockValues,
  blockSchema,
  type BlockValues,
  toBlockValues,
} from '../../components/sites/blockSchema';
import { createBlock, hasPart } from '../../components/sites/blockTypes';
import { ButtonFields } from '../../components/sites/ButtonFields';
import { ItemsEditor, type ListBlockType } from '../../components/sites/ItemsEditor';
import { LinkedRecordFields } from '../../components/sites/LinkedRecordFields';
import { useSaveRecord } from '../../hooks/useRecordActions';
import { useRouteParams } from '../../navigation/routes';
import { bookingPagesResource } from '../../resources/bookingPages';
import { formsResource } from '../../resources/forms';
import { pagesResource } from '../../resources/pages';
import type { Block, Page } from '../../services/generated/api';
import { insertAt } from '../../utils/arrays';
import { createResolver } from '../../utils/validation';

const ARTWORKS: Block['artwork'][] = ['houses', 'shapes', 'chart', 'van', 'mountains', ''];

function BlockForm({ page }: { page: Page }) {
  const { t } = useTranslation();
  const { blockId, type: newType = 'text', index } = useRouteParams<'BlockForm'>();
  const savePage = useSaveRecord(pagesResource, page);
  const existingBlock = page.blocks.find(({ id }) => id === blockId);
  const [block] = useState(() => existingBlock ?? createBlock(newType));
  const { type } = block;
  const form = useForm<BlockValues>({
    resolver: createResolver(blockSchema),
    defaultValues: toBlockValues(block),
  });
  const { control } = form;
  const hasImage = useWatch({ control, name: 'imageId' }) !== null;

  async function submitBlock(values: BlockValues): Promise<void> {
    const saved = applyBlockValues(block, values);
    const blocks = existingBlock
      ? page.blocks.map((each) => (each === existingBlock ? saved : each))
      : insertAt(page.blocks, Number(index ?? page.blocks.length), saved);
    await savePage({ siteId: page.siteId, blocks }, { hasUnpublishedChanges: page.published });
  }

  return (
    <FormScreen
      title={t(`sites.blocks.${type}.name`)}
      subtitle={page.title}
      form={form}
      onSubmit={submitBlock}
    >
      {block.isSample && <Notice tone="warning" message={t('sites.sampleNotice')} />}
      {type === 'form' && (
        <LinkedRecordFields control={control} name="formId" resource={formsResource} />
      )}
      {type === 'booking' && (
        <LinkedRecordFields
          control={control}
          name="bookingPageId"
          resource={bookingPagesResource}
        />
      )}
      {hasPart(type, 'intro') && (
        <Card variant="padded">
          <TextField control={control} name="heading" label={t('sites.heading')} wrapsText />
          <TextField control={control} name="text" label={t('sites.text')} multiline />
          <TextField control={control} name="eyebrow" label={t('sites.eyebrow')} />
          {type === 'booking' && (
            <TextField control={control} name="buttonLabel" label={t('sites.buttonLabel')} />
          )}
        </Card>
      )}
      {hasPart(type, 'image') && (
        <Card variant="padded">
          <ImageField
            control={control}
            name="imageId"
            label={t('sites.blocks.image.name')}
            imageUrl={block.imageUrl}
            onUploaded={({ url }) => form.setValue('imageUrl', url)}
          />
          {hasImage && (
            <TextField
              control={control}
              name="imageAlt"
              label={t('sites.imageAlt')}
              help={t('sites.imageAltHelp')}
            />
          )}
          {type === 'image' && (
            <TextField control={control} name="text" label={t('sites.caption')} wrapsText />
          )}
          {type === 'hero' && !hasImage && (
            <SelectField
              control={control}
              name="artwork"
              label={t('sites.artwork')}
              options={ARTWORKS.map((value) => ({
                value,
                label: t(`sites.artworks.${value || 'none'}`),
              }))}
            />
          )}
        </Card>
      )}
      {hasPart(type, 'items') && <ItemsEditor control={control} type={type as ListBlockType} />}
      {hasPart(type, 'button') && <ButtonFields control={control} page={page} />}
    </FormScreen>
  );
}

export default function BlockFormScreen() {
  const { t } = useTranslation();
  const { id } = useRouteParams<'BlockForm'>();
  return (
    <RecordFormLoader resource={pagesResource} id={id} title={t('sites.page')}>
      {(page) => page && <BlockForm page={page} />}
    </RecordFormLoader>
  );
}
