import { useTranslation } from 'react-i18next';

import { useServices } from '../contexts/ServicesContext';
import { dealsResource } from '../resources/deals';
import type { Deal, Stage } from '../services/generated/api';
import { useRecordActions } from './useRecordActions';

/** The fields that the server derives from a deal's new stage. */
export function previewStage(stage: Stage): Partial<Deal> {
  return { status: stage.kind, stageEnteredAt: new Date().toISOString() };
}

export function useMoveDeal(): (deal: Deal, stage: Stage) => Promise<void> {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { updateRecord } = useRecordActions(dealsResource);
  return async (deal, stage) => {
    const eventName = stage.kind === 'open' ? 'moved' : stage.kind;
    const undoMessage = t(`deals.events.${eventName}`, { stage: stage.name });
    const options = { preview: previewStage(stage), undoMessage };
    if (await updateRecord(deal, { stageId: stage.id }, options)) haptics.playSuccess();
  };
}
