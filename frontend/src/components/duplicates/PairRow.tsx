import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFeedback } from '../../contexts/FeedbackContext';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useAppNavigation } from '../../navigation/routes';
import {
  type DuplicatePair,
  useDuplicatesDistinctDestroyMutation,
  useDuplicatesDistinctUpdateMutation,
} from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { Button } from '../common/Button';
import { Pill } from '../common/Pill';
import { ContactSummaryRow } from './ContactSummaryRow';

const REASON_STYLES = {
  email: { icon: 'email-outline', tone: 'warning' },
  phone: { icon: 'phone-outline', tone: 'violet' },
  name: { icon: 'account-outline', tone: 'neutral' },
} as const;

interface PairRowProps {
  pair: DuplicatePair;
}

export function PairRow({ pair: { contact, otherContact, reason } }: PairRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showMessage } = useFeedback();
  const { runAction, isRunning } = useOnlineAction();
  const [markDistinct] = useDuplicatesDistinctUpdateMutation();
  const [unmarkDistinct] = useDuplicatesDistinctDestroyMutation();

  async function dismissPair(): Promise<void> {
    const ids = { id: contact.id, otherId: otherContact.id };
    if (await runAction(() => markDistinct(ids).unwrap())) {
      const undoDismissal = () => void runAction(() => unmarkDistinct(ids).unwrap());
      showMessage(t('duplicates.markedDistinct'), undoDismissal);
    }
  }

  return (
    <View style={styles.pair}>
      <View style={[layout.row, styles.inset]}>
        <Pill label={t(`duplicates.reasons.${reason}`)} {...REASON_STYLES[reason]} />
      </View>
      <View>
        {[contact, otherContact].map((each) => (
          <ContactSummaryRow
            key={each.id}
            contact={each}
            hasChevron
            onPress={() => navigation.navigate('Contact', { id: each.id })}
          />
        ))}
      </View>
      <View style={[layout.wrap, styles.inset, styles.actions]}>
        <Button
          variant="text"
          label={t('duplicates.notSame')}
          isLoading={isRunning}
          onPress={dismissPair}
        />
        <Button
          variant="tonal"
          label={t('duplicates.review')}
          onPress={() =>
            navigation.navigate('Merge', { id: contact.id, sourceId: otherContact.id })
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { paddingVertical: spacing.md, gap: spacing.xs },
  inset: { paddingHorizontal: spacing.lg },
  actions: { justifyContent: 'flex-end' },
});
