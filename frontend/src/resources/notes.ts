import type { Note, NoteRequest, NotesListApiArg } from '../services/generated/api';
import { type Resource, TIMESTAMP_ORDERINGS } from '../store/resource';
import { includesText } from '../utils/text';

const LABEL_LENGTH = 40;

export const notesResource: Resource<Note, NotesListApiArg, NoteRequest> = {
  name: 'notes',
  defaults: { contactId: '', authorId: null, body: '' },
  getLabel: ({ body }) => (body.length > LABEL_LENGTH ? `${body.slice(0, LABEL_LENGTH)}…` : body),
  filters: { search: (note, search) => includesText(note.body, search) },
  orderings: TIMESTAMP_ORDERINGS,
  defaultOrdering: '-createdAt',
  formRoute: 'NoteForm',
  fieldLabelsKey: 'contacts.fields',
};
