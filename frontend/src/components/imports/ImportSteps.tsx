import type { QueryState } from '../../hooks/useCachedQuery';
import { QueryScreen } from '../common/QueryScreen';
import { SkeletonSections } from '../common/SkeletonSections';
import { EncodingStep } from './EncodingStep';
import type { ImportJob } from './importData';
import { ProgressStep } from './ProgressStep';
import { ResultStep } from './ResultStep';
import { ReviewStep } from './ReviewStep';

export function ImportSteps({ query, title }: { query: QueryState<ImportJob>; title: string }) {
  function renderStep(job: ImportJob) {
    switch (job.status) {
      case 'needs_encoding':
        return <EncodingStep job={job} />;
      case 'draft':
        // Another encoding can give the columns other names.
        return <ReviewStep key={job.encoding} job={job} />;
      case 'queued':
      case 'running':
        return <ProgressStep job={job} />;
      default:
        return <ResultStep job={job} title={title} onRefresh={query.refresh} />;
    }
  }

  return (
    <QueryScreen skeleton={<SkeletonSections rowCounts={[4]} />} query={query} title={title}>
      {renderStep}
    </QueryScreen>
  );
}
