import { getCountOptions } from '../../utils/plurals';
import { useTranslation } from 'react-i18next';

import type { TagUsage } from '../../services/generated/api';
import { joinDetails } from '../../utils/text';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

interface TagRowProps {
  tag: TagUsage;
  onPress(): void;
}

export function TagRow({ tag, onPress }: TagRowProps) {
  const { t } = useTranslation();
  const kinds = tag.references.map(({ kind }) => kind);
  const details = [...new Set(kinds)].map((kind) =>
    t(`tags.references.${kind}`, { count: kinds.filter((each) => each === kind).length }),
  );
  const count = tag.contactCount;
  return (
    <ListRow
      title={tag.name}
      subtitle={
        tag.isChanging
          ? t('tags.updating')
          : joinDetails(t('contacts.count', getCountOptions(count)), ...details)
      }
      subtitleLines={2}
      leading={
        <IconTile
          icon={tag.isChanging ? 'progress-clock' : 'tag'}
          tone={count > 0 ? 'info' : 'neutral'}
        />
      }
      trailing={tag.isChanging ? undefined : <Icon name="dots-vertical" />}
      onPress={tag.isChanging ? undefined : onPress}
    />
  );
}
