import { useState } from 'react';

import type { Block } from '../../services/generated/api';
import { haveSameContent } from './blockTypes';

const MAX_HISTORY_LENGTH = 50;

interface BlockHistory {
  canUndo: boolean;
  /** Call it before anything that may change the blocks, on this screen or another. */
  recordCheckpoint(): void;
  /** Removes and returns the latest checkpoint that differs from the current blocks. */
  popCheckpoint(): Block[] | undefined;
}

export function useBlockHistory(blocks: Block[]): BlockHistory {
  const [checkpoints, setCheckpoints] = useState<Block[][]>([]);
  const index = checkpoints.findLastIndex((checkpoint) => !haveSameContent(checkpoint, blocks));
  return {
    canUndo: index >= 0,
    recordCheckpoint: () =>
      setCheckpoints([...checkpoints.slice(0, index + 1), blocks].slice(-MAX_HISTORY_LENGTH)),
    popCheckpoint() {
      setCheckpoints(checkpoints.slice(0, Math.max(index, 0)));
      return checkpoints[index];
    },
  };
}
