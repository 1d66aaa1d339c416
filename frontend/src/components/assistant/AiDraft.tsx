import { useDisclosure } from '../../hooks/useDisclosure';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { Sheet } from '../common/Sheet';
import { type DraftOptions, DraftPanel } from './DraftPanel';
import { useAiDraft } from './useAiDraft';

interface AiDraftProps<Draft> extends DraftOptions<Draft> {
  label: string;
  isChip?: boolean;
  /** Keeps the draft after `onAccept`, for one that is read rather than inserted. */
  keepsDraft?: boolean;
  fetchDraft(request: string): Promise<Draft>;
  onAccept(draft: Draft): void;
}

/** A button that opens an AI draft for review. Closing the sheet keeps the request and the draft. */
export function AiDraft<Draft>(props: AiDraftProps<Draft>) {
  const { label, isChip, keepsDraft, fetchDraft, onAccept, ...options } = props;
  const sheet = useDisclosure();
  const state = useAiDraft(fetchDraft);

  function openSheet(): void {
    state.clearError();
    sheet.open();
    if (!state.draft && !options.requestField?.isRequired) void state.generateDraft();
  }

  function acceptDraft(draft: Draft): void {
    sheet.props.onClose();
    if (!keepsDraft) state.clearDraft();
    onAccept(draft);
  }

  return (
    <>
      {isChip ? (
        <Chip icon="creation" label={label} onPress={openSheet} />
      ) : (
        <Button variant="tonal" icon="creation" label={label} onPress={openSheet} />
      )}
      <Sheet {...sheet.props} title={label} variant="padded">
        <DraftPanel
          {...options}
          state={state}
          onAccept={acceptDraft}
          onLeave={sheet.props.onClose}
        />
      </Sheet>
    </>
  );
}
