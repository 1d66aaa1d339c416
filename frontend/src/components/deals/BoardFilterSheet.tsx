import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useWorkspace } from '../../contexts/WorkspaceContext';
import type { Disclosure } from '../../hooks/useDisclosure';
import type { PipelinesBoardRetrieveApiArg } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { Sheet } from '../common/Sheet';
import { CustomConditionsEditor } from '../customFields/CustomConditionsEditor';

export type BoardFilters = Omit<PipelinesBoardRetrieveApiArg, 'id'>;

type BoardFilterSheetProps = Disclosure['props'] & {
  filters: BoardFilters;
  onApply(filters: BoardFilters): void;
};

function BoardFilterForm({ filters, onApply, onClose }: BoardFilterSheetProps) {
  const { t } = useTranslation();
  const { user } = useWorkspace();
  const [draft, setDraft] = useState(filters);
  const owners = [
    { ownerId: undefined, label: t('deals.all') },
    { ownerId: user.id, label: t('deals.mine') },
  ];
  function applyFilters(values: BoardFilters): void {
    onClose();
    onApply(values);
  }
  return (
    <>
      <View style={layout.wrap}>
        {owners.map(({ ownerId, label }) => (
          <Chip
            key={label}
            label={label}
            isSelected={ownerId === draft.ownerId}
            onPress={() => setDraft({ ...draft, ownerId })}
          />
        ))}
      </View>
      <CustomConditionsEditor
        recordType="deal"
        value={draft.custom}
        onChange={(custom) => setDraft({ ...draft, custom })}
      />
      <View style={layout.row}>
        <Button
          variant="text"
          label={t('contacts.filters.clear')}
          disabled={!draft.ownerId && !draft.custom}
          onPress={() => applyFilters({})}
        />
        <Button label={t('common.done')} style={layout.fill} onPress={() => applyFilters(draft)} />
      </View>
    </>
  );
}

export function BoardFilterSheet(props: BoardFilterSheetProps) {
  const { t } = useTranslation();
  const { isVisible, onClose } = props;
  return (
    <Sheet {...{ isVisible, onClose }} title={t('common.filter')} variant="padded">
      <BoardFilterForm {...props} />
    </Sheet>
  );
}
