import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { Card } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Section } from '../../components/common/Section';
import { Skeleton } from '../../components/common/Skeleton';
import { SkeletonForm } from '../../components/common/SkeletonForm';
import { SkeletonSteps } from '../../components/common/SkeletonSteps';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { DraftReview } from '../../components/sites/DraftReview';
import { SkeletonThemeGrid } from '../../components/sites/SkeletonThemeGrid';
import { ThemeGrid } from '../../components/sites/ThemeGrid';
import { listTemplateOptions } from '../../components/sites/templateOptions';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useRecord } from '../../hooks/useRecord';
import { useRouteParams } from '../../navigation/routes';
import { pagesResource } from '../../resources/pages';
import {
  api,
  type PageDraft,
  type PageTemplate,
  type PageTemplateList,
  usePageDraftsCreateMutation,
} from '../../services/generated/api';
import { createResolver, requiredText } from '../../utils/validation';

const schema = v.object({ prompt: requiredText(2000) });

interface DraftSourceProps {
  templates: PageTemplateList;
  initialPrompt: string;
  onDraft(draft: PageDraft, prompt: string): void;
}

function DraftSource({ templates, initialPrompt, onDraft }: DraftSourceProps) {
  const { t } = useTranslation();
  const { runAction } = useOnlineAction();
  const [createDraft] = usePageDraftsCreateMutation();
  const form = useForm({
    resolver: createResolver(schema),
    defaultValues: { prompt: initialPrompt },
  });

  async function submitPrompt({ prompt }: v.InferOutput<typeof schema>) {
    const draft = await createDraft({ pageDraftSourceRequest: { prompt } }).unwrap();
    return () => onDraft(draft, prompt);
  }

  function chooseTemplate(template: PageTemplate['id']): void {
    void runAction(async () => {
      onDraft(
        await createDraft({ pageDraftSourceRequest: { template } }).unwrap(),
        form.getValues('prompt'),
      );
    });
  }

  const gallery = (
    <Section title={t(templates.aiAvailable ? 'sites.orTemplate' : 'sites.templates')}>
      <ThemeGrid options={listTemplateOptions(templates.results)} onSelect={chooseTemplate} />
    </Section>
  );
  if (!templates.aiAvailable) {
    return (
      <Screen title={t('sites.aiDraft')}>
        <ScrollContent>
          <Notice icon="creation" message={t('sites.noAiProvider')} />
          {gallery}
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <FormScreen
      title={t('sites.aiDraft')}
      form={form}
      submitLabel={t('sites.writeDraft')}
      onSubmit={submitPrompt}
    >
      <Card variant="padded">
        <TextField
          control={form.control}
          name="prompt"
          label={t('sites.prompt')}
          help={t('sites.promptHelp')}
          multiline
        />
      </Card>
      {gallery}
    </FormScreen>
  );
}

export default function PageDraftScreen() {
  const { t } = useTranslation();
  const pageQuery = useRecord(pagesResource, useRouteParams<'PageDraft'>().id);
  const templatesQuery = useCachedQuery(api.endpoints.pageTemplatesRetrieve, undefined);
  const [{ draft, prompt }, setResult] = useState<{ draft?: PageDraft; prompt: string }>({
    prompt: '',
  });
  if (draft) {
    return (
      <QueryScreen skeleton={<SkeletonSteps />} query={pageQuery} title={t('sites.review')}>
        {(page) => <DraftReview page={page} draft={draft} onBack={() => setResult({ prompt })} />}
      </QueryScreen>
    );
  }
  return (
    <QueryScreen
      skeleton={
        <Skeleton>
          <SkeletonForm fieldCounts={[1]} />
          <SkeletonThemeGrid />
        </Skeleton>
      }
      query={templatesQuery}
      title={t('sites.aiDraft')}
    >
      {(templates) => (
        <DraftSource
          templates={templates}
          initialPrompt={prompt}
          onDraft={(newDraft, newPrompt) => setResult({ draft: newDraft, prompt: newPrompt })}
        />
      )}
    </QueryScreen>
  );
}
