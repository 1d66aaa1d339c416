import { randomUUID } from 'expo-crypto';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Block } from '../../services/generated/api';
import { insertAt, moveItem } from '../../utils/arrays';
import { ItemMenuButton } from '../common/ItemMenuButton';
import { MenuRow } from '../common/MenuSheet';
import { StepConnector } from '../common/StepConnector';
import { BlockCard } from './BlockCard';
import { MAX_BLOCK_COUNT } from './blockTypes';

interface BlockListProps {
  blocks: Block[];
  getError(block: Block): string | undefined;
  onChange(blocks: Block[]): void;
  onEdit(block: Block): void;
  onInsert(index: number): void;
}

export function BlockList({ blocks, getError, onChange, onEdit, onInsert }: BlockListProps) {
  const { t } = useTranslation();
  const renderMenu = (block: Block, index: number) => (
    <ItemMenuButton
      title={t(`sites.blocks.${block.type}.name`)}
      index={index}
      count={blocks.length}
      onMove={(fromIndex, toIndex) => onChange(moveItem(blocks, fromIndex, toIndex))}
      onRemove={() => onChange(blocks.filter(({ id }) => id !== block.id))}
    >
      {blocks.length < MAX_BLOCK_COUNT && (
        <MenuRow
          icon="content-copy"
          title={t('sites.duplicate')}
          onPress={() => onChange(insertAt(blocks, index + 1, { ...block, id: randomUUID() }))}
        />
      )}
    </ItemMenuButton>
  );
  return (
    <View>
      {blocks.map((block, index) => {
        const isLast = index === blocks.length - 1;
        return (
          <Fragment key={block.id}>
            <BlockCard
              block={block}
              error={getError(block)}
              menu={renderMenu(block, index)}
              onPress={() => onEdit(block)}
            />
            <StepConnector
              label={isLast ? t('sites.addBlock') : t('sites.insertBlock', { number: index + 2 })}
              isLast={isLast}
              onPress={() => onInsert(index + 1)}
            />
          </Fragment>
        );
      })}
    </View>
  );
}
