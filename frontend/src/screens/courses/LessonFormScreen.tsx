import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/common/Card';
import { LessonFilesEditor } from '../../components/courses/LessonFilesEditor';
import { lessonSchema, type LessonValues } from '../../components/courses/lessonSchema';
import { QuizEditor } from '../../components/courses/QuizEditor';
import { isRasterImage } from '../../components/files/fileTypes';
import { useUploads } from '../../components/files/useUploads';
import { FormScreen } from '../../components/form/FormScreen';
import { RecordFormLoader } from '../../components/form/RecordFormLoader';
import { RichTextField } from '../../components/form/RichTextField';
import { TextField } from '../../components/form/TextField';
import { useRecordActions, useSaveRecord } from '../../hooks/useRecordActions';
import { useRecordList } from '../../hooks/useRecordList';
import { useRouteParams } from '../../navigation/routes';
import { lessonsResource, MAX_LESSON_COUNT } from '../../resources/lessons';
import { createApiError } from '../../services/apiError';
import type { LocalFile } from '../../services/deviceFiles';
import type { Lesson } from '../../services/generated/api';
import type { StoredFile } from '../../services/uploads';
import { getWebUrl } from '../../utils/links';
import { createResolver } from '../../utils/validation';

function LessonForm({ lesson, title }: { lesson?: Lesson; title: string }) {
  const { t } = useTranslation();
  const params = useRouteParams<'LessonForm'>();
  const courseId = lesson?.courseId ?? params?.courseId ?? '';
  const siblings = useRecordList(lessonsResource, { courseId, limit: MAX_LESSON_COUNT }).items;
  const saveLesson = useSaveRecord(lessonsResource, lesson);
  const { deleteRecord } = useRecordActions(lessonsResource);
  const initialValues = lesson ?? lessonsResource.defaults;
  const form = useForm<LessonValues>({
    resolver: createResolver(lessonSchema),
    defaultValues: { ...initialValues, passMark: String(initialValues.passMark) },
  });
  const { control } = form;
  const { field: fileIds, fieldState } = useController({ control, name: 'fileIds' });
  const [knownFiles, setKnownFiles] = useState(initialValues.files);
  const files = knownFiles.filter(({ id }) => fileIds.value.includes(id));
  const imageUploads = useUploads({ isImage: true, onUploaded: linkFile });
  const otherUploads = useUploads({ onUploaded: linkFile });
  const uploads = [...imageUploads.uploads, ...otherUploads.uploads];
  const bindField = (name: keyof LessonValues) => ({
    control,
    name,
    label: t(`courses.fields.${name}`),
  });

  function linkFile(file: StoredFile): void {
    setKnownFiles((all) => [...all, file]);
    fileIds.onChange([...form.getValues('fileIds'), file.id]);
  }

  /** The server scales an image down and removes its metadata, such as the location. */
  function addFiles(localFiles: LocalFile[]): void {
    for (const file of localFiles) {
      (isRasterImage(file.contentType) ? imageUploads : otherUploads).addFiles([file]);
    }
  }

  async function submitLesson({ videoUrl, passMark, ...values }: LessonValues): Promise<void> {
    if (uploads.length > 0) throw createApiError('upload_pending', t('courses.uploadPending'));
    const body = {
      ...values,
      courseId,
      videoUrl: videoUrl && getWebUrl(videoUrl),
      passMark: Number(passMark),
    };
    const order = lesson ? undefined : (siblings.at(-1)?.order ?? -1) + 1;
    await saveLesson(body, { files, order });
  }

  return (
    <FormScreen
      title={title}
      form={form}
      onSubmit={submitLesson}
      onDelete={lesson && (() => deleteRecord(lesson, t('courses.lessonDeleted')))}
    >
      <Card variant="padded">
        <TextField {...bindField('title')} autoFocus={!lesson} />
        <RichTextField {...bindField('content')} />
        <TextField {...bindField('videoUrl')} kind="url" />
      </Card>
      <LessonFilesEditor
        files={files}
        uploads={uploads}
        error={fieldState.error?.message}
        onPick={addFiles}
        onRemove={(removedId) => fileIds.onChange(fileIds.value.filter((id) => id !== removedId))}
      />
      <QuizEditor form={form} />
    </FormScreen>
  );
}

export default function LessonFormScreen() {
  const { t } = useTranslation();
  const id = useRouteParams<'LessonForm'>()?.id;
  const title = t(id ? 'courses.lesson' : 'courses.newLesson');
  return (
    <RecordFormLoader resource={lessonsResource} id={id} title={title}>
      {(lesson) => <LessonForm lesson={lesson} title={title} />}
    </RecordFormLoader>
  );
}
