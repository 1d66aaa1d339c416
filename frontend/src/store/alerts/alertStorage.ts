/** The stored formats of phone alerts. Every key has the user's prefix, so sign-out removes it. */
import AsyncStorage from '@react-native-async-storage/async-storage';

import type { LeadMinutes, Reminder } from './reminders';

export interface AlertSettings {
  /** Null until the user has answered the permission prompt or used the switch. */
  isEnabled: boolean | null;
  /** Notifications from before this time, in epoch milliseconds, are never shown as alerts. */
  enabledAt: number;
  leadMinutes: LeadMinutes;
}

export const DEFAULT_SETTINGS: AlertSettings = {
  isEnabled: null,
  enabledAt: 0,
  leadMinutes: { tasks: 0, meetings: 10 },
};

function createEntry<Value>(name: string, defaultValue: Value) {
  return {
    async loadValue(prefix: string): Promise<Value> {
      const text = await AsyncStorage.getItem(prefix + name);
      return text ? (JSON.parse(text) as Value) : defaultValue;
    },
    saveValue: (prefix: string, value: Value) =>
      AsyncStorage.setItem(prefix + name, JSON.stringify(value)),
  };
}

/** One for each user. */
export const settingsEntry = createEntry('alert-settings', DEFAULT_SETTINGS);
/** One for each workspace, so that reminders stay scheduled while another workspace is open. */
export const remindersEntry = createEntry<Reminder[]>('reminders', []);
/** One for each workspace: the ids of the notifications that were shown, newest first. */
export const shownIdsEntry = createEntry<string[]>('shown-alerts', []);
