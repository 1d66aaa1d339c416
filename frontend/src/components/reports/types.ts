import type { DateRange } from '../../utils/dateRanges';

export interface ReportProps {
  range: DateRange;
  /** Without it, a report covers every pipeline. */
  pipelineId?: string;
}
