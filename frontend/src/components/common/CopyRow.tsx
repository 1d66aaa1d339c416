import { useTranslation } from 'react-i18next';

import { useFeedback } from '../../contexts/FeedbackContext';
import { useServices } from '../../contexts/ServicesContext';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface CopyRowProps extends Pick<ListRowProps, 'icon' | 'title' | 'titleLines' | 'subtitle'> {
  text: string;
}

/** A row of a Card that copies `text` when it is pressed. */
export function CopyRow({ text, ...rowProps }: CopyRowProps) {
  const { t } = useTranslation();
  const { copyText } = useServices();
  const { showMessage, showError } = useFeedback();
  return (
    <ListRow
      subtitleLines={2}
      {...rowProps}
      trailing={<Icon name="content-copy" />}
      onPress={() => copyText(text).then(() => showMessage(t('common.copied')), showError)}
    />
  );
}
