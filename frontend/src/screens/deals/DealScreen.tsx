import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/common/Avatar';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { DetailRow } from '../../components/common/DetailRow';
import { ListRow } from '../../components/common/ListRow';
import { OptionSheet } from '../../components/common/OptionSheet';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SyncStatus } from '../../components/common/SyncStatus';
import { Text } from '../../components/common/Text';
import { CustomValuesCard } from '../../components/customFields/CustomValuesCard';
import { DealProgress } from '../../components/deals/DealProgress';
import { DealStatusPill } from '../../components/deals/DealStatusPill';
import { LostReasonSheet } from '../../components/deals/LostReasonSheet';
import { Slot } from '../../features/Slot';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useMembers } from '../../hooks/useMembers';
import { useMoveDeal } from '../../hooks/useMoveDeal';
import { usePipelines } from '../../hooks/usePipelines';
import { useRecord } from '../../hooks/useRecord';
import { useRecordActions } from '../../hooks/useRecordActions';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import { dealsResource } from '../../resources/deals';
import type { Deal } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { formatDate } from '../../utils/dates';
import { formatShortMoney } from '../../utils/money';

const MAX_AMOUNT_SCALE = 1.1;

function DealDetail({ deal, onRefresh }: { deal: Deal; onRefresh(): Promise<unknown> }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { deleteRecord } = useRecordActions(dealsResource);
  const { moveDeal, editLostReason, lostReasonSheet } = useMoveDeal();
  const stageSheet = useDisclosure();
  const ownerName = useMembers().getName(deal.ownerId);
  const pipeline = usePipelines().items.find(({ id }) => id === deal.pipelineId);
  const stages = pipeline?.stages ?? [];
  const { contactId, contactName } = deal;

  const openForm = () => navigation.navigate('DealForm', { id: deal.id });

  function moveToStage(isMatch: (stage: (typeof stages)[number]) => boolean): void {
    const stage = stages.find(isMatch);
    if (stage) moveDeal(deal, stage);
  }

  async function deleteDeal(): Promise<void> {
    if (await deleteRecord(deal, t('deals.deleted'))) navigation.goBack();
  }

  const outcomeButtons = (
    <>
      <Button
        variant="tonal"
        tone="error"
        icon="close"
        label={t('deals.statuses.lost')}
        style={layout.fill}
        onPress={() => moveToStage(({ kind }) => kind === 'lost')}
      />
      <Button
        variant="tonal"
        tone="success"
        icon="trophy-outline"
        label={t('deals.statuses.won')}
        style={layout.fill}
        onPress={() => moveToStage(({ kind }) => kind === 'won')}
      />
    </>
  );
  return (
    <Screen
      title={t('deals.deal')}
      subtitle={pipeline?.name}
      actions={[
        {
          icon: 'pencil-outline',
          label: t('deals.edit'),
          onPress: openForm,
        },
        { icon: 'delete-outline', label: t('deals.delete'), onPress: deleteDeal },
      ]}
      footer={deal.status === 'open' && outcomeButtons}
    >
      <ScrollContent onRefresh={onRefresh}>
        <Card variant="padded">
          <View>
            <Text variant="title" role="heading">
              {deal.title}
            </Text>
            <SyncStatus recordId={deal.id}>
              {deal.status !== 'open' &&
                t('deals.inStageSince', { date: formatDate(deal.stageEnteredAt) })}
            </SyncStatus>
          </View>
          <View style={[layout.wrap, styles.figures]}>
            <Text variant="display" maxFontSizeMultiplier={MAX_AMOUNT_SCALE} style={styles.amount}>
              {formatShortMoney(deal.value, deal.currency)}
            </Text>
            <DealStatusPill deal={deal} />
          </View>
          {deal.status === 'open' && <DealProgress deal={deal} />}
          <Button
            variant="outlined"
            icon="swap-horizontal"
            label={t(deal.status === 'open' ? 'deals.move' : 'deals.reopen')}
            onPress={stageSheet.open}
          />
        </Card>
        <Card>
          {deal.status === 'lost' && (
            <DetailRow
              icon="close-circle-outline"
              label={t('deals.fields.lostReason')}
              value={deal.lostReason || t('deals.noLostReason')}
              hasChevron
              onPress={() => editLostReason(deal)}
            />
          )}
          {contactId && contactName && (
            <ListRow
              title={contactName}
              subtitle={t('deals.fields.contactId')}
              leading={<Avatar name={contactName} size={24} />}
              hasChevron
              onPress={() => navigation.navigate('Contact', { id: contactId })}
            />
          )}
          <DetailRow
            icon="calendar-outline"
            label={t('deals.fields.closeDate')}
            value={deal.closeDate ? formatDate(deal.closeDate) : t('common.notSet')}
            onPress={openForm}
          />
          <DetailRow
            icon="account-outline"
            label={t('deals.fields.ownerId')}
            value={deal.ownerId ? ownerName : t('common.notSet')}
            onPress={openForm}
          />
        </Card>
        <CustomValuesCard recordType="deal" record={deal} />
        <Slot name="dealSection" props={{ deal }} />
      </ScrollContent>
      <OptionSheet
        {...stageSheet.props}
        title={t('deals.move')}
        options={stages.map(({ id, name }) => ({ value: id, label: name }))}
        value={deal.stageId}
        onSelect={(stageId) => moveToStage(({ id }) => id === stageId)}
      />
      <LostReasonSheet {...lostReasonSheet} />
    </Screen>
  );
}

export default function DealScreen() {
  const { t } = useTranslation();
  const query = useRecord(dealsResource, useRouteParams<'Deal'>().id);
  return (
    <QueryScreen query={query} title={t('deals.deal')}>
      {(deal) => <DealDetail deal={deal} onRefresh={query.refresh} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  amount: { flexShrink: 1 },
  figures: { alignItems: 'center', justifyContent: 'space-between' },
});
