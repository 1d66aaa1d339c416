import { useTranslation } from 'react-i18next';

import { IconTile } from '../common/IconTile';
import { OptionSheet } from '../common/OptionSheet';
import { BLOCK_TYPES, type BlockType } from './blockTypes';

interface BlockTypeSheetProps {
  isVisible: boolean;
  onSelect(type: BlockType): void;
  onClose(): void;
}

export function BlockTypeSheet(props: BlockTypeSheetProps) {
  const { t } = useTranslation();
  const options = (Object.keys(BLOCK_TYPES) as BlockType[]).map((value) => ({
    value,
    label: t(`sites.blocks.${value}.name`),
    description: t(`sites.blocks.${value}.summary`),
    leading: <IconTile icon={BLOCK_TYPES[value].icon} tone={BLOCK_TYPES[value].tone} />,
  }));
  return <OptionSheet {...props} title={t('sites.addBlock')} options={options} />;
}
