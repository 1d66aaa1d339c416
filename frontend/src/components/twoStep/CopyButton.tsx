import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/ServicesContext';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { Button } from '../common/Button';

export function CopyButton({ label, text }: { label: string; text: string }) {
  const { t } = useTranslation();
  const { copyText } = useServices();
  const { runAction } = useOnlineAction();
  return (
    <Button
      variant="outlined"
      icon="content-copy"
      label={label}
      onPress={() => void runAction(() => copyText(text), t('common.copied'))}
    />
  );
}
