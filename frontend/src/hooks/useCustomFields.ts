import { customFieldsResource } from '../resources/customFields';
import type { CustomField } from '../services/generated/api';
import type { RecordType } from '../utils/customValues';
import type { ListState } from './usePagedList';
import { useRecordList } from './useRecordList';

export function useCustomFields(recordType: RecordType): ListState<CustomField> {
  return useRecordList(customFieldsResource, { recordType, limit: 200 });
}
