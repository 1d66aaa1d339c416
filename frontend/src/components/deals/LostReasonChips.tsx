import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCachedQuery } from '../../hooks/useCachedQuery';
import { api } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { includesText } from '../../utils/text';
import { Chip } from '../common/Chip';

export const MAX_LOST_REASON_LENGTH = 100;
const MAX_CHIP_COUNT = 10;
const COMMON_REASONS = ['price', 'competitor', 'timing', 'budget', 'silence', 'fit'] as const;

interface LostReasonChipsProps {
  value: string;
  onChange(reason: string): void;
}

/** Offers the organization's earlier reasons, then common ones. Typed text narrows them. */
export function LostReasonChips({ value, onChange }: LostReasonChipsProps) {
  const { t } = useTranslation();
  const { data } = useCachedQuery(api.endpoints.dealsLostReasonsRetrieve, undefined);
  const commonReasons = COMMON_REASONS.map((name) => t(`deals.lostReasons.${name}`));
  const reasons = [...(data?.reasons ?? []), ...commonReasons].filter(
    (reason, index, all) =>
      all.findIndex((other) => other.toLowerCase() === reason.toLowerCase()) === index,
  );
  const isListed = reasons.slice(0, MAX_CHIP_COUNT).includes(value);
  const matches = isListed ? reasons : reasons.filter((reason) => includesText(reason, value));
  return (
    <View style={layout.wrap}>
      {matches.slice(0, MAX_CHIP_COUNT).map((reason) => (
        <Chip
          key={reason}
          label={reason}
          isSelected={reason === value}
          onPress={() => onChange(reason === value ? '' : reason)}
        />
      ))}
    </View>
  );
}
