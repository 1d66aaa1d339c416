import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { CourseOutlineSection } from '../../components/assistant/CourseOutlineSection';
import { useCreateLessons } from '../../components/assistant/useCreateLessons';
import { Card } from '../../components/common/Card';
import { ImageField } from '../../components/files/ImageField';
import { FormScreen } from '../../components/form/FormScreen';
import { RecordFormLoader } from '../../components/form/RecordFormLoader';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { useSaveRecord } from '../../hooks/useRecordActions';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import { coursesResource } from '../../resources/courses';
import type { Course, CourseOutlineDraft, OutlineLesson } from '../../services/generated/api';
import { createResolver, optionalId, optionalText, requiredText } from '../../utils/validation';

const schema = v.object({
  title: requiredText(200),
  description: optionalText(2000),
  coverId: optionalId,
  certifiesOnCompletion: v.boolean(),
});

type CourseValues = v.InferOutput<typeof schema>;

function CourseForm({ course, title }: { course?: Course; title: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const saveCourse = useSaveRecord(coursesResource, course);
  const [coverUrl, setCoverUrl] = useState(course?.coverUrl);
  const [lessons, setLessons] = useState<OutlineLesson[]>([]);
  const createLessons = useCreateLessons();
  const form = useForm<CourseValues>({
    resolver: createResolver(schema),
    defaultValues: course ?? coursesResource.defaults,
  });
  const bindField = (name: keyof CourseValues) => ({
    control: form.control,
    name,
    label: t(`courses.fields.${name}`),
  });

  function applyOutline(outline: CourseOutlineDraft): void {
    for (const name of ['title', 'description'] as const) {
      const value = form.getValues(name) || outline[name];
      form.setValue(name, value, { shouldDirty: true, shouldValidate: true });
    }
    setLessons(outline.lessons);
  }

  async function submitCourse(values: CourseValues) {
    const id = await saveCourse(values, { coverUrl: values.coverId && coverUrl });
    await createLessons(id, lessons);
    return course ? undefined : () => navigation.replace('Course', { id });
  }

  return (
    <FormScreen title={title} form={form} onSubmit={submitCourse}>
      <Card variant="padded">
        <TextField {...bindField('title')} autoFocus={!course} />
        <TextField {...bindField('description')} multiline />
        <ImageField
          {...bindField('coverId')}
          imageUrl={course?.coverUrl}
          onUploaded={({ url }) => setCoverUrl(url)}
        />
      </Card>
      {!course && (
        <CourseOutlineSection
          lessons={lessons}
          onAccept={applyOutline}
          onLessonsChange={setLessons}
        />
      )}
      <Card variant="padded">
        <SwitchField {...bindField('certifiesOnCompletion')} help={t('courses.certifiesHelp')} />
      </Card>
    </FormScreen>
  );
}

export default function CourseFormScreen() {
  const { t } = useTranslation();
  const id = useRouteParams<'CourseForm'>()?.id;
  const title = t(id ? 'courses.edit' : 'courses.new');
  return (
    <RecordFormLoader resource={coursesResource} id={id} title={title}>
      {(course) => <CourseForm course={course} title={title} />}
    </RecordFormLoader>
  );
}
