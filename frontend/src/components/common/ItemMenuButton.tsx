import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisclosure } from '../../hooks/useDisclosure';
import { IconButton } from './IconButton';
import { MenuRow, MenuSheet } from './MenuSheet';

interface ItemMenuButtonProps {
  title: string;
  index: number;
  count: number;
  /** Further MenuRows, shown first. */
  children?: ReactNode;
  onMove(fromIndex: number, toIndex: number): void;
  onRemove?(index: number): void;
}

/** The menu of one item in an editable, ordered list: move up, move down and remove. */
export function ItemMenuButton(props: ItemMenuButtonProps) {
  const { title, index, count, children, onMove, onRemove } = props;
  const { t } = useTranslation();
  const menu = useDisclosure();
  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('common.actionsFor', { name: title })}
        disabled={count < 2 && !onRemove && !children}
        onPress={menu.open}
      />
      <MenuSheet {...menu.props} title={title}>
        {children}
        {index > 0 && (
          <MenuRow
            icon="arrow-up"
            title={t('common.moveUp')}
            onPress={() => onMove(index, index - 1)}
          />
        )}
        {index < count - 1 && (
          <MenuRow
            icon="arrow-down"
            title={t('common.moveDown')}
            onPress={() => onMove(index, index + 1)}
          />
        )}
        {onRemove && (
          <MenuRow
            icon="delete-outline"
            title={t('common.remove')}
            isDestructive
            onPress={() => onRemove(index)}
          />
        )}
      </MenuSheet>
    </>
  );
}
