import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Block } from '../../services/generated/api';
import { radius } from '../../styles/tokens';
import { joinDetails } from '../../utils/text';
import { StepCard } from '../common/StepCard';
import { BLOCK_TYPES } from './blockTypes';

interface BlockCardProps {
  block: Block;
  error?: string;
  menu?: ReactNode;
  /** Without it, the card shows the block's whole text for review. */
  onPress?(): void;
}

export function BlockCard({ block, error, menu, onPress }: BlockCardProps) {
  const { t } = useTranslation();
  const { icon, tone } = BLOCK_TYPES[block.type];
  const typeName = t(`sites.blocks.${block.type}.name`);
  const itemLines = block.items.map(({ title, detail, text }) =>
    onPress ? title : joinDetails(title, detail, ...text.split('\n')),
  );
  const [title, ...details] = [block.heading, block.text, block.imageId && block.imageAlt].filter(
    Boolean,
  );
  const lines = [...details, ...itemLines].filter(Boolean);
  return (
    <StepCard
      {...{ icon, tone, error, menu, onPress }}
      label={joinDetails(typeName, block.isSample && t('sites.sample'))}
      title={title ?? (block.items[0]?.text || typeName)}
      description={onPress ? joinDetails(...lines) : lines.join('\n')}
    >
      {block.imageUrl && (
        <Image
          source={{ uri: block.imageUrl, cacheKey: block.imageId ?? undefined }}
          alt={block.imageAlt}
          style={styles.image}
        />
      )}
    </StepCard>
  );
}

const styles = StyleSheet.create({ image: { height: 112, borderRadius: radius.field } });
