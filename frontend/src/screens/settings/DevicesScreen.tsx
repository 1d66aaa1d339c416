import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { Pill } from '../../components/common/Pill';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SkeletonList } from '../../components/common/SkeletonList';
import { Text } from '../../components/common/Text';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { api, type Device, useMeDevicesDestroyMutation } from '../../services/generated/api';
import { formatDateTime } from '../../utils/dates';

function DeviceRow({ device }: { device: Device }) {
  const { t } = useTranslation();
  const { runConfirmed, isRunning } = useConfirmedAction();
  const [destroyDevice] = useMeDevicesDestroyMutation();
  const name = device.deviceName || t('settings.devices.unnamed');

  const revokeDevice = () =>
    runConfirmed(
      {
        title: t('settings.devices.revokeTitle', { name }),
        message: t('settings.devices.revokeMessage'),
        confirmLabel: t('auth.signOut'),
      },
      () => destroyDevice({ id: device.id }).unwrap(),
      t('settings.devices.revoked'),
    );

  return (
    <ListRow
      title={name}
      subtitle={t('settings.devices.signedIn', { time: formatDateTime(device.createdAt) })}
      subtitleLines={2}
      leading={<IconTile icon="cellphone" tone={device.isCurrent ? 'success' : 'neutral'} />}
      trailing={device.isCurrent && <Pill tone="success" label={t('settings.devices.current')} />}
      trailingControl={
        !device.isCurrent && (
          <Button
            variant="text"
            tone="error"
            label={t('auth.signOut')}
            isLoading={isRunning}
            onPress={() => void revokeDevice()}
          />
        )
      }
    />
  );
}

export default function DevicesScreen() {
  const { t } = useTranslation();
  const query = useCachedQuery(api.endpoints.meDevicesList, undefined);
  const title = t('settings.devices.title');
  return (
    <QueryScreen skeleton={<SkeletonList rowCount={4} />} query={query} title={title}>
      {({ results }) => (
        <Screen title={title}>
          <ScrollContent onRefresh={query.refresh}>
            <Card>
              {results.map((device) => (
                <DeviceRow key={device.id} device={device} />
              ))}
            </Card>
            <Text variant="secondary">{t('settings.devices.help')}</Text>
          </ScrollContent>
        </Screen>
      )}
    </QueryScreen>
  );
}
