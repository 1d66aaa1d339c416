import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Contract } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { formatDate, formatDateTime } from '../../utils/dates';
import { Card } from '../common/Card';
import { DetailRow } from '../common/DetailRow';
import { IconButton } from '../common/IconButton';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { FileRow } from '../files/FileRow';
import { useFileActions } from '../files/useFileActions';
import { CONTRACT_TONES, ContractStatusPill } from './ContractStatusPill';

interface ContractDetailsProps {
  contract: Contract;
  /** Fetches the contract again, since its download URLs expire. */
  loadContract(): Promise<Contract>;
  /** Further rows of the first card. */
  children?: ReactNode;
}

export function ContractDetails({ contract, loadContract, children }: ContractDetailsProps) {
  const { t } = useTranslation();
  const { shareFile } = useFileActions();
  const { signedAt, signedFileUrl } = contract;
  const signedFile = signedFileUrl !== null && {
    url: signedFileUrl,
    name: contract.signedFileName ?? '',
    sizeBytes: contract.signedFileSizeBytes ?? 0,
    contentType: 'application/pdf',
  };
  const loadSignedUrl = async () => (await loadContract()).signedFileUrl ?? '';
  return (
    <>
      <Card>
        <ListRow
          title={contract.title}
          titleLines={0}
          isEmphasized
          subtitle={
            <View style={[layout.wrap, styles.status]}>
              <ContractStatusPill status={contract.status} />
              <Text variant="secondary">
                {t('portal.sentOn', { date: formatDate(contract.createdAt) })}
              </Text>
            </View>
          }
          leading={<IconTile icon="file-sign" tone={CONTRACT_TONES[contract.status]} />}
        />
        {children}
      </Card>
      <Section title={t('portal.document')}>
        <Card>
          {signedFile && (
            <FileRow
              file={signedFile}
              details={t('portal.signedCopy')}
              loadUrl={loadSignedUrl}
              trailingControl={
                <IconButton
                  icon="share-variant-outline"
                  label={t('files.share')}
                  onPress={() => void shareFile(signedFile, loadSignedUrl)}
                />
              }
            />
          )}
          <FileRow
            file={{ ...contract, name: contract.fileName }}
            details={t(signedAt ? 'portal.original' : 'portal.tapToRead')}
            loadUrl={async () => (await loadContract()).url}
          />
        </Card>
      </Section>
      {signedAt && !signedFile && <Notice icon="timer-sand" message={t('portal.preparingCopy')} />}
      {signedAt && (
        <Section title={t('portal.signature')}>
          <Card>
            <DetailRow icon="draw" label={t('portal.signedBy')} value={contract.signedName} />
            <DetailRow
              icon="clock-outline"
              label={t('portal.signedAt')}
              value={formatDateTime(signedAt)}
            />
            <DetailRow
              icon="email-outline"
              label={t('portal.signedInAs')}
              value={contract.signerEmail}
            />
            <DetailRow icon="web" label={t('portal.ipAddress')} value={contract.signerIpAddress} />
            <DetailRow
              icon="fingerprint"
              label={t('portal.digest')}
              value={contract.fileSha256.replace(/(.{8})(?!$)/g, '$1 ')}
              titleLines={0}
            />
          </Card>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({ status: { alignItems: 'center', marginTop: spacing.xs } });
