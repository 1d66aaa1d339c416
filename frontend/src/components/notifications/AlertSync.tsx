import { useAlertOffer } from './useAlertOffer';
import { useReminderSync } from './useReminderSync';
import { useTappedAlert } from './useTappedAlert';

/** Connects the open workspace to the phone's alerts. */
export default function AlertSync() {
  useAlertOffer();
  useReminderSync();
  useTappedAlert();
  return null;
}
