import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisclosure } from '../../hooks/useDisclosure';
import { IconButton } from '../common/IconButton';
import { MenuRow, MenuSheet } from '../common/MenuSheet';
import { FileRow } from './FileRow';
import { useFileActions } from './useFileActions';

interface FileRowWithMenuProps extends Omit<ComponentProps<typeof FileRow>, 'trailingControl'> {
  /** Further MenuRows, shown after Share. */
  children: ReactNode;
}

export function FileRowWithMenu({ children, ...rowProps }: FileRowWithMenuProps) {
  const { file, loadUrl } = rowProps;
  const { t } = useTranslation();
  const menu = useDisclosure();
  const { shareFile } = useFileActions();
  return (
    <>
      <FileRow
        {...rowProps}
        trailingControl={
          <IconButton
            icon="dots-vertical"
            label={t('common.actionsFor', { name: file.name })}
            onPress={menu.open}
          />
        }
      />
      <MenuSheet {...menu.props} title={file.name}>
        <MenuRow
          icon="share-variant-outline"
          title={t('files.share')}
          onPress={() => void shareFile(file, loadUrl)}
        />
        {children}
      </MenuSheet>
    </>
  );
}
