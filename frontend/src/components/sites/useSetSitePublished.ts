import { useTranslation } from 'react-i18next';

import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useSitesPartialUpdateMutation } from '../../services/generated/api';

/** Returns the function that puts a site online or takes it offline. This never queues. */
export function useSetSitePublished(id: string): (published: boolean) => Promise<boolean> {
  const { t } = useTranslation();
  const { runAction } = useOnlineAction();
  const [updateSite] = useSitesPartialUpdateMutation();
  return (published) =>
    runAction(
      () => updateSite({ id, patchedSiteRequest: { published } }).unwrap(),
      t(published ? 'sites.nowOnline' : 'sites.nowOffline'),
    );
}
