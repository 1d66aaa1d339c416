import type { AxiosInstance } from 'axios';
import { openURL } from 'expo-linking';

import type { AccountLink, Organization } from './generated/api';

export type SubscriptionStatus = Organization['subscriptionStatus'];

export interface SubscriptionService {
  getStatus(): Promise<SubscriptionStatus>;
  openManage(): Promise<void>;
}

export function createSubscriptionService(client: AxiosInstance): SubscriptionService {
  return {
    async getStatus() {
      return (await client.get<Organization>('/organization')).data.subscriptionStatus;
    },
    async openManage() {
      await openURL((await client.get<AccountLink>('/organization/account-link')).data.url);
    },
  };
}
