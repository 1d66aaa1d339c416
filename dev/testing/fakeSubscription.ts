import type {
  SubscriptionService,
  SubscriptionStatus,
} from '../../frontend/src/services/subscription';

export function createFakeSubscription(
  status: SubscriptionStatus,
  openManage: () => Promise<void> = async () => undefined,
): SubscriptionService {
  return { getStatus: async () => status, openManage };
}
