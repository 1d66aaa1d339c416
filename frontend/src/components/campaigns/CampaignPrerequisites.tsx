import type { Campaign } from '../../services/generated/api';
import { MissingProviderNotice } from '../inbox/MissingProviderNotice';
import { MissingAddressNotice } from './MissingAddressNotice';

/** One notice for each missing setting that blocks sending on `channel`. */
export function CampaignPrerequisites({ channel }: Pick<Campaign, 'channel'>) {
  return (
    <>
      <MissingProviderNotice channel={channel} />
      {channel === 'email' && <MissingAddressNotice />}
    </>
  );
}
