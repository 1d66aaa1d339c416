import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/routes';
import type { Block, Page, PageDraft } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { BlockCard } from './BlockCard';
import { MAX_BLOCK_COUNT } from './blockTypes';
import { useUpdateDraft } from './useUpdateDraft';

interface DraftReviewProps {
  page: Page;
  draft: PageDraft;
  onBack(): void;
}

/** Shows proposed blocks. The page changes only when the user adds them or replaces its own. */
export function DraftReview({ page, draft, onBack }: DraftReviewProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const updateDraft = useUpdateDraft(page);
  const combinedBlocks = [...page.blocks, ...draft.blocks];

  async function applyBlocks(blocks: Block[]): Promise<void> {
    if (await updateDraft({ blocks, description: page.description || draft.description })) {
      navigation.goBack();
    }
  }

  const footer = (
    <>
      {page.blocks.length > 0 && (
        <Button
          variant="outlined"
          label={t('sites.replaceBlocks')}
          style={layout.fill}
          onPress={() => applyBlocks(draft.blocks)}
        />
      )}
      <Button
        label={t('sites.addToPage')}
        disabled={combinedBlocks.length > MAX_BLOCK_COUNT}
        style={layout.fill}
        onPress={() => applyBlocks(combinedBlocks)}
      />
    </>
  );
  return (
    <Screen title={t('sites.review')} subtitle={page.title} footer={footer} onBack={onBack}>
      <ScrollContent>
        <Notice message={t('sites.reviewMessage')} />
        {draft.blocks.map((block) => (
          <BlockCard key={block.id} block={block} />
        ))}
      </ScrollContent>
    </Screen>
  );
}
