import { pipelinesResource } from '../resources/pipelines';
import type { Pipeline } from '../services/generated/api';
import type { ListState } from './usePagedList';
import { useRecordList } from './useRecordList';

export function usePipelines(): ListState<Pipeline> {
  return useRecordList(pipelinesResource, { limit: 200 });
}
