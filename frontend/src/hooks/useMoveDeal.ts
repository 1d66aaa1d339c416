import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LostReasonSheetProps } from '../components/deals/LostReasonSheet';
import { useServices } from '../contexts/ServicesContext';
import { dealsResource } from '../resources/deals';
import type { Deal, Stage } from '../services/generated/api';
import { useDisclosure } from './useDisclosure';
import { useRecordActions } from './useRecordActions';

interface DealMover {
  /** A move to the lost stage waits for the sheet's answer. */
  moveDeal(deal: Deal, stage: Stage): void;
  editLostReason(deal: Deal): void;
  /** Spread these on a LostReasonSheet. */
  lostReasonSheet: LostReasonSheetProps;
}

/** The fields that the server derives from a deal's new stage. */
export function previewStage(stage: Stage): Partial<Deal> {
  return { status: stage.kind, stageEnteredAt: new Date().toISOString() };
}

export function useMoveDeal(): DealMover {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { updateRecord } = useRecordActions(dealsResource);
  const sheet = useDisclosure();
  const [question, setQuestion] = useState<{ deal: Deal; stage?: Stage }>();

  // Sending `lostReason` with every move lets Undo restore the reason of a reopened deal.
  async function saveMove(deal: Deal, stage: Stage, lostReason: string): Promise<void> {
    const eventName = stage.kind === 'open' ? 'moved' : stage.kind;
    const undoMessage = t(`deals.events.${eventName}`, { stage: stage.name });
    const options = { preview: previewStage(stage), undoMessage };
    if (await updateRecord(deal, { stageId: stage.id, lostReason }, options)) haptics.playSuccess();
  }

  function askLostReason(deal: Deal, stage?: Stage): void {
    setQuestion({ deal, stage });
    sheet.open();
  }

  function saveLostReason(lostReason: string): void {
    if (question?.stage) void saveMove(question.deal, question.stage, lostReason);
    else if (question) void updateRecord(question.deal, { lostReason });
  }

  return {
    moveDeal(deal, stage) {
      if (stage.id === deal.stageId) return;
      if (stage.kind === 'lost') askLostReason(deal, stage);
      else void saveMove(deal, stage, '');
    },
    editLostReason: askLostReason,
    lostReasonSheet: { ...sheet.props, deal: question?.deal, onSubmit: saveLostReason },
  };
}
