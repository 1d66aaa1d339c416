import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { includesText } from '../../utils/text';
import type { Choice } from './ChipRow';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';
import { SheetSearch } from './SheetSearch';

const MAX_COUNT_WITHOUT_SEARCH = 12;

export interface Option<Value> extends Choice<Value> {
  description?: string;
  icon?: IconName;
  leading?: ReactNode;
}

interface OptionSheetProps<Value> extends Pick<SheetProps, 'isVisible' | 'title' | 'onClose'> {
  options: Option<Value>[];
  value?: Value;
  onSelect(value: Value): void;
}

interface SearchableOptionsProps<Value> {
  options: Option<Value>[];
  renderOption(option: Option<Value>): ReactElement;
}

/** Holds the text inside the sheet: props cross its portal one render late, and move the cursor. */
function SearchableOptions<Value>({ options, renderOption }: SearchableOptionsProps<Value>) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  return (
    <>
      <SheetSearch value={search} onChange={setSearch} />
      <FlashList
        data={options.filter((each) =>
          includesText(`${each.label} ${each.description ?? ''}`, search),
        )}
        renderItem={({ item }) => renderOption(item)}
        ListEmptyComponent={
          <EmptyState isCompact icon="magnify" tone="neutral" title={t('common.noMatches')} />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}

/** A sheet for choosing one option. A long list gets a search field. */
export function OptionSheet<Value>(props: OptionSheetProps<Value>) {
  const { options, value, onSelect, ...sheetProps } = props;
  const renderOption = (option: Option<Value>) => (
    <ListRow
      key={String(option.value)}
      title={option.label}
      subtitle={option.description}
      subtitleLines={2}
      icon={option.icon}
      leading={option.leading}
      isSelected={option.value === value}
      onPress={() => {
        sheetProps.onClose();

        onSelect(option.value);
      }}
    />
  );
  if (options.length <= MAX_COUNT_WITHOUT_SEARCH) {
    return <Sheet {...sheetProps}>{options.map(renderOption)}</Sheet>;
  }
  return (
    <Sheet {...sheetProps} variant="list">
      <SearchableOptions options={options} renderOption={renderOption} />
    </Sheet>
  );
}
