import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/common/Card';
import { LinkRow } from '../../components/common/LinkRow';
import { PagedList } from '../../components/common/PagedList';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import { Section } from '../../components/common/Section';
import { CopyRow } from '../../components/common/CopyRow';
import { SkeletonSections } from '../../components/common/SkeletonSections';
import { useFileActions } from '../../components/files/useFileActions';
import { SubmissionRow } from '../../components/forms/SubmissionRow';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePagedList } from '../../hooks/usePagedList';
import { useRecord } from '../../hooks/useRecord';
import { useRecordActions } from '../../hooks/useRecordActions';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import { formsResource } from '../../resources/forms';
import { api, type Form, type Submission } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { formatNumber } from '../../utils/money';

const renderRow = (submission: Submission) => <SubmissionRow submission={submission} />;

function FormDetail({ form }: { form: Form }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { deleteRecord } = useRecordActions(formsResource);
  const { shareFile, isRunning } = useFileActions();
  const [fetchCsvLink] = api.endpoints.formsCsvLinkRetrieve.useLazyQuery();
  const [typedSearch, setTypedSearch] = useState('');
  const search = useDebouncedValue(typedSearch.trim() || undefined);
  const { id, submissionCount: count } = form;
  const isOnServer = form.publicUrl !== '';
  const list = usePagedList<Submission>(
    `/forms/${id}/submissions`,
    { search },
    { skip: !isOnServer },
  );

  function shareCsv(): void {
    const file = { url: '', name: `${form.name}.csv`, contentType: 'text/csv' };
    void shareFile(file, async () => (await fetchCsvLink({ id }).unwrap()).url);
  }

  async function deleteForm(): Promise<void> {
    if (await deleteRecord(form, t('forms.deleted'))) navigation.goBack();
  }

  const header = (
    <View style={layout.stack}>
      {isOnServer && !search && (
        <Card>
          <LinkRow title={t('forms.publicLink')} url={form.publicUrl} />
          <CopyRow
            icon="code-tags"
            title={t('forms.embed')}
            subtitle={t('forms.embedHelp')}
            text={form.embedCode}
          />
        </Card>
      )}
      <Section
        title={t('forms.submissions')}
        action={
          count > 0 && !isRunning ? { label: t('forms.exportCsv'), onPress: shareCsv } : undefined
        }
      />
    </View>
  );
  return (
    <Screen
      title={form.name}
      subtitle={t('forms.submissionCount', { count, number: formatNumber(count) })}
      actions={[
        {
          icon: 'pencil-outline',
          label: t('forms.edit'),
          onPress: () => navigation.navigate('FormBuilder', { id }),
        },
        { icon: 'delete-outline', label: t('common.delete'), onPress: deleteForm },
      ]}
      headerContent={
        count > 0 && (
          <SearchField
            value={typedSearch}
            placeholder={t('forms.searchSubmissions')}
            onChange={setTypedSearch}
          />
        )
      }
    >
      <PagedList
        header={header}
        list={list}
        renderRow={renderRow}
        empty={{
          icon: 'tray-arrow-down',
          title: t('forms.noSubmissions'),
          message: t('forms.noSubmissionsMessage'),
          isCompact: true,
        }}
        onClearFilters={typedSearch !== '' && (() => setTypedSearch(''))}
      />
    </Screen>
  );
}

export default function FormDetailScreen() {
  const { t } = useTranslation();
  const query = useRecord(formsResource, useRouteParams<'Form'>().id);
  return (
    <QueryScreen
      skeleton={<SkeletonSections summaryRowCount={2} rowCounts={[3]} />}
      query={query}
      title={t('forms.form')}
    >
      {(form) => <FormDetail form={form} />}
    </QueryScreen>
  );
}
