import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { Card } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { TabStrip } from '../../components/common/TabStrip';
import { ContactField } from '../../components/contacts/ContactField';
import { FormScreen } from '../../components/form/FormScreen';
import { RecordField } from '../../components/form/RecordField';
import { SelectField } from '../../components/form/SelectField';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useRecord } from '../../hooks/useRecord';
import { useTagNames } from '../../hooks/useTagNames';
import { i18n } from '../../i18n';
import { useRouteParams } from '../../navigation/routes';
import { coursesResource } from '../../resources/courses';
import { api } from '../../services/generated/api';
import { joinDetails } from '../../utils/text';
import { checkFields, createResolver, optionalId, requiredId } from '../../utils/validation';

const schema = v.pipe(
  v.object({
    audience: v.picklist(['contactId', 'tag']),
    courseId: requiredId,
    contactId: optionalId,
    tag: v.nullable(v.string()),
  }),
  checkFields((values) =>
    values[values.audience] ? {} : { [values.audience]: i18n.t('common.required') },
  ),
);

type EnrollmentValues = v.InferOutput<typeof schema>;

export default function EnrollmentFormScreen() {
  const { t } = useTranslation();
  const params = useRouteParams<'EnrollmentForm'>();
  const { showMessage } = useFeedback();
  const tagNames = useTagNames();
  const [createEnrollment] = api.endpoints.enrollmentsCreate.useMutation();
  const [enrollTag] = api.endpoints.coursesEnrollTagCreate.useMutation();
  const form = useForm<EnrollmentValues>({
    resolver: createResolver(schema),
    defaultValues: {
      audience: 'contactId',
      courseId: params?.courseId ?? null,
      contactId: params?.contactId ?? null,
      tag: null,
    },
  });
  const { control } = form;
  const [audience, courseId] = useWatch({ control, name: ['audience', 'courseId'] });
  const isDraft = useRecord(coursesResource, courseId).data?.published === false;

  async function submitEnrollment({ contactId, tag }: EnrollmentValues): Promise<void> {
    if (!courseId) return;
    if (audience === 'contactId' && contactId) {
      const enrollmentRequest = { courseId, contactId };
      const { contactName } = await createEnrollment({ enrollmentRequest }).unwrap();
      showMessage(t('courses.enrolled', { name: contactName }));
    } else if (tag) {
      const request = { id: courseId, tagEnrollmentRequest: { tag } };
      const { enrolledCount, skippedCount } = await enrollTag(request).unwrap();
      showMessage(
        joinDetails(
          t('courses.enrolledCount', { count: enrolledCount }),
          skippedCount > 0 ? t('courses.skippedCount', { count: skippedCount }) : undefined,
        ),
      );
    }
  }

  return (
    <FormScreen
      title={t('courses.enrollLearners')}
      form={form}
      submitLabel={t('courses.enroll')}
      onSubmit={submitEnrollment}
    >
      <Card variant="padded">
        <RecordField
          control={control}
          name="courseId"
          label={t('courses.course')}
          resource={coursesResource}
          params={{}}
        />
        <TabStrip
          options={[
            { value: 'contactId', label: t('courses.oneContact') },
            { value: 'tag', label: t('courses.byTag') },
          ]}
          value={audience}
          onChange={(value) => form.setValue('audience', value)}
        />
        {audience === 'contactId' ? (
          <ContactField control={control} name="contactId" label={t('courses.contact')} />
        ) : (
          <SelectField
            control={control}
            name="tag"
            label={t('courses.tag')}
            help={t('courses.tagHelp')}
            options={tagNames.map((name) => ({ value: name, label: name }))}
          />
        )}
      </Card>
      <Notice message={t(isDraft ? 'courses.draftInvitationHelp' : 'courses.invitationHelp')} />
    </FormScreen>
  );
}
