import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Deal } from '../../services/generated/api';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { OutlinedInput } from '../form/OutlinedInput';
import { LostReasonChips, MAX_LOST_REASON_LENGTH } from './LostReasonChips';

export interface LostReasonSheetProps {
  deal: Deal | undefined;
  isVisible: boolean;
  onSubmit(reason: string): void;
  onClose(): void;
}

function LostReasonForm({ deal, onSubmit, onClose }: LostReasonSheetProps) {
  const { t } = useTranslation();
  const [reason, setReason] = useState(deal?.lostReason ?? '');

  function submitReason(): void {
    onClose();
    onSubmit(reason.trim().replace(/\s+/g, ' '));
  }

  return (
    <>
      <Text color="secondary" numberOfLines={2}>
        {deal?.title}
      </Text>
      <LostReasonChips value={reason} onChange={setReason} />
      <OutlinedInput
        label={t('deals.fields.lostReason')}
        value={reason}
        maxLength={MAX_LOST_REASON_LENGTH}
        autoComplete="off"
        returnKeyType="done"
        onChangeText={setReason}
        onSubmitEditing={submitReason}
      />
      <Button
        label={t(deal?.status === 'lost' ? 'common.save' : 'deals.markLost')}
        onPress={submitReason}
      />
    </>
  );
}

/** Asks why a deal was lost. The reason is optional, and closing the sheet changes nothing. */
export function LostReasonSheet(props: LostReasonSheetProps) {
  const { t } = useTranslation();
  const { isVisible, onClose } = props;
  return (
    <Sheet {...{ isVisible, onClose }} variant="padded" title={t('deals.lostQuestion')}>
      <LostReasonForm key={props.deal?.id} {...props} />
    </Sheet>
  );
}
