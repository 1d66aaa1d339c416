import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';

import { useWorkspace } from '../../contexts/WorkspaceContext';
import type { ComposerMode } from '../../utils/messages';

/** A stored format: later releases must read it. */
export interface Draft {
  /** The message's id. It changes with the content, so only an unchanged resend is a replay. */
  id: string;
  body: string;
  subject: string;
  files: { id: string; name: string }[];
  mode?: ComposerMode;
}

export interface DraftState {
  draft: Draft;
  updateDraft(getChanges: (current: Draft) => Partial<Draft>): void;
}

/** Keeps the unsent message called `name` on the phone, until it is sent or the user signs out. */
export function useDraft(name: string): DraftState {
  const key = `${useWorkspace().storagePrefix}draft:${name}`;
  const [draft, setDraft] = useState<Draft>({ id: '', body: '', subject: '', files: [] });
  // A send can finish after the screen has closed, when a state update would no longer run.
  const latestDraft = useRef(draft);

  useEffect(() => {
    void AsyncStorage.getItem(key).then((text) => {
      if (text === null || latestDraft.current.id) return;
      latestDraft.current = JSON.parse(text) as Draft;
      setDraft(latestDraft.current);
    });
  }, [key]);

  return {
    draft,
    updateDraft(getChanges) {
      const next = { ...latestDraft.current, ...getChanges(latestDraft.current), id: randomUUID() };
      latestDraft.current = next;
      setDraft(next);
      const isEmpty = !next.body && !next.subject && next.files.length === 0;
      void (isEmpty
        ? AsyncStorage.removeItem(key)
        : AsyncStorage.setItem(key, JSON.stringify(next)));
    },
  };
}
