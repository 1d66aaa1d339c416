import { type ReactNode, useState } from 'react';

import { useRecord } from '../../hooks/useRecord';
import type { BaseRecord, Resource } from '../../store/resource';
import { QueryScreen } from '../common/QueryScreen';

interface RecordFormLoaderProps<Item extends BaseRecord, Params, Body> {
  resource: Resource<Item, Params, Body>;
  /** The record to edit. Without it, the form creates one. */
  id: string | undefined;
  title: string;
  /** Replaces the default skeleton of two cards of fields. */
  skeleton?: ReactNode;
  children(record: Item | undefined): ReactNode;
}

/** Loads the record for a form, and keeps the form open if the record is deleted meanwhile. */
export function RecordFormLoader<Item extends BaseRecord, Params, Body>(
  props: RecordFormLoaderProps<Item, Params, Body>,
) {
  const query = useRecord(props.resource, props.id);
  const [record, setRecord] = useState(query.data);
  if (!record && query.data) setRecord(query.data);
  if (!props.id) return props.children(undefined);
  return (
    <QueryScreen
      isForm
      query={{ ...query, data: record }}
      title={props.title}
      skeleton={props.skeleton}
    >
      {props.children}
    </QueryScreen>
  );
}
