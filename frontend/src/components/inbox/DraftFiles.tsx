import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layout } from '../../styles/layout';
import { Chip } from '../common/Chip';
import type { Draft } from './useDraft';

interface DraftFilesProps {
  files: Draft['files'];
  onRemove(fileId: string): void;
}

export function DraftFiles({ files, onRemove }: DraftFilesProps) {
  const { t } = useTranslation();
  if (files.length === 0) return null;
  return (
    <View style={layout.wrap}>
      {files.map(({ id, name }) => (
        <Chip
          key={id}
          icon="paperclip"
          trailingIcon="close"
          label={name}
          accessibilityLabel={t('common.removeItem', { label: name })}
          onPress={() => onRemove(id)}
        />
      ))}
    </View>
  );
}
