import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/common/ListRow';
import { MenuRow, MenuSheet } from '../../components/common/MenuSheet';
import { Notice } from '../../components/common/Notice';
import { OptionSheet } from '../../components/common/OptionSheet';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import { TagRow } from '../../components/tags/TagRow';
import { useTagActions } from '../../components/tags/useTagActions';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useDisclosure } from '../../hooks/useDisclosure';
import { hasRowsOrError, usePagedList } from '../../hooks/usePagedList';
import { useTagNames } from '../../hooks/useTagNames';
import { useAppNavigation } from '../../navigation/routes';
import type { TagUsage } from '../../services/generated/api';
import { formatList } from '../../utils/lists';

export default function TagsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [search, setSearch] = useState('');
  const [tag, setTag] = useState<TagUsage>();
  const menu = useDisclosure();
  const mergeSheet = useDisclosure();
  const { mergeTag, deleteTag, isRunning } = useTagActions();
  const params = { search: useDebouncedValue(search.trim()) || undefined };
  const list = usePagedList<TagUsage>('/tags/usage', params);
  const isEmpty = !search && !params.search && !list.isLoading && !hasRowsOrError(list);
  const otherNames = useTagNames().filter((name) => name !== tag?.name);
  const blockers = tag?.references.filter((each) => each.blocksDeletion) ?? [];
  const renderTag = (usage: TagUsage) => (
    <TagRow
      tag={usage}
      onPress={() => {
        setTag(usage);
        menu.open();
      }}
    />
  );

  return (
    <Screen
      title={t('tags.title')}
      headerContent={
        !isEmpty && (
          <SearchField value={search} placeholder={t('tags.search')} onChange={setSearch} />
        )
      }
    >
      {isRunning && <Notice isBanner icon="progress-clock" message={t('tags.updating')} />}
      <PagedList
        list={list}
        renderRow={renderTag}
        empty={{
          icon: 'tag-multiple-outline',
          title: t('tags.empty'),
          message: t('tags.emptyMessage'),
          action: {
            label: t('imports.viewContacts'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Contacts' }),
          },
        }}
        onClearFilters={search !== '' && (() => setSearch(''))}
      />
      {tag && (
        <>
          <MenuSheet {...menu.props} title={tag.name}>
            <MenuRow
              icon="pencil-outline"
              title={t('tags.rename')}
              onPress={() => navigation.navigate('TagForm', { name: tag.name })}
            />
            {otherNames.length > 0 && (
              <MenuRow icon="call-merge" title={t('tags.mergeInto')} onPress={mergeSheet.open} />
            )}
            {blockers.length === 0 ? (
              <MenuRow
                isDestructive
                icon="delete-outline"
                title={t('tags.delete')}
                onPress={() => void deleteTag(tag)}
              />
            ) : (
              <ListRow
                icon="lock-outline"
                title={t('tags.blocked')}
                titleColor="secondary"
                subtitle={t('tags.blockedMessage', {
                  names: formatList(blockers.map(({ name }) => name)),
                })}
                subtitleLines={0}
              />
            )}
          </MenuSheet>
          <OptionSheet
            {...mergeSheet.props}
            title={t('tags.mergeInto')}
            options={otherNames.map((name) => ({ value: name, label: name }))}
            onSelect={(newName) => void mergeTag(tag.name, newName)}
          />
        </>
      )}
    </Screen>
  );
}
