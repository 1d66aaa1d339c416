import type { TFunction } from 'i18next';

import type { Page } from '../../services/generated/api';
import { formatNumber } from '../../utils/money';
import { joinDetails } from '../../utils/text';

type Counts = Pick<Page, 'viewCount' | 'submissionCount'>;

export function describeCounts({ viewCount, submissionCount }: Counts, t: TFunction): string {
  return joinDetails(
    t('sites.viewCount', { count: viewCount, number: formatNumber(viewCount) }),
    t('sites.leadCount', { count: submissionCount, number: formatNumber(submissionCount) }),
  );
}
