import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../components/common/Avatar';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { DetailRow } from '../../components/common/DetailRow';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Section } from '../../components/common/Section';
import { SkeletonSections } from '../../components/common/SkeletonSections';
import { CourseProgress } from '../../components/courses/CourseProgress';
import { LessonMarker } from '../../components/courses/LessonMarker';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { useRecord } from '../../hooks/useRecord';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import { coursesResource } from '../../resources/courses';
import { api, type Enrollment } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { formatDate } from '../../utils/dates';

interface EnrollmentDetailProps {
  enrollment: Enrollment;
  onRefresh(): Promise<unknown>;
}

function EnrollmentDetail({ enrollment, onRefresh }: EnrollmentDetailProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  const { isRunning, runConfirmed } = useConfirmedAction();
  const getOpenHandler = useOpenRecord();
  const [createCertificate] = api.endpoints.enrollmentsCertificateCreate.useMutation();
  const [createInvitation] = api.endpoints.enrollmentsInvitationCreate.useMutation();
  const [destroyEnrollment] = api.endpoints.enrollmentsDestroy.useMutation();
  const { id, contactName: name, courseId, certificateId, learnerEmail } = enrollment;
  const lessons = useRecord(coursesResource, courseId).data?.lessons ?? [];
  const openContact = getOpenHandler('contacts', enrollment.contactId);

  async function issueCertificate(): Promise<void> {
    const confirmation = {
      title: t('courses.issueTitle'),
      message: t('courses.issueMessage', { name, percent: enrollment.progress }),
      confirmLabel: t('courses.issue'),
      isDestructive: false,
    };
    await runConfirmed(
      confirmation,
      () => createCertificate({ id }).unwrap(),
      t('courses.certificateIssued'),
    );
  }

  async function sendInvitation(): Promise<void> {
    const confirmation = {
      title: t('courses.sendInvitation'),
      message: t('courses.invitationMessage', { name }),
      confirmLabel: t('courses.send'),
      isDestructive: false,
    };
    await runConfirmed(
      confirmation,
      () => createInvitation({ id }).unwrap(),
      t('courses.invitationSent'),
    );
  }

  async function removeLearner(): Promise<void> {
    const confirmation = {
      title: t('courses.removeTitle', { name }),
      message: t('courses.removeMessage'),
      confirmLabel: t('common.remove'),
    };
    const removeEnrollment = () => destroyEnrollment({ id }).unwrap();
    if (await runConfirmed(confirmation, removeEnrollment, t('courses.learnerRemoved'))) {
      navigation.goBack();
    }
  }

  return (
    <Screen
      title={t('common.roles.learner')}
      actions={[
        { icon: 'email-outline', label: t('courses.sendInvitation'), onPress: sendInvitation },
        { icon: 'account-remove-outline', label: t('common.remove'), onPress: removeLearner },
      ]}
      footer={
        <Button
          icon="certificate-outline"
          label={t(certificateId ? 'courses.viewCertificate' : 'courses.issueCertificate')}
          isLoading={isRunning}
          style={layout.fill}
          onPress={
            certificateId
              ? () => navigation.navigate('Certificate', { id: certificateId })
              : issueCertificate
          }
        />
      }
    >
      <ScrollContent onRefresh={onRefresh}>
        {!learnerEmail && !enrollment.isInvitationDue && (
          <Notice
            tone="warning"
            message={t('courses.noAccessMessage')}
            action={{ label: t('courses.invite'), onPress: sendInvitation }}
          />
        )}
        <Card>
          <ListRow
            title={name}
            subtitle={learnerEmail}
            leading={<Avatar name={name} />}
            hasChevron={Boolean(openContact)}
            onPress={openContact}
          />
          <DetailRow
            label={t('courses.course')}
            value={enrollment.courseTitle}
            hasChevron
            onPress={getOpenHandler('courses', courseId)}
          />
          <DetailRow label={t('courses.enrolledOn')} value={formatDate(enrollment.createdAt)} />
          {enrollment.completedAt && (
            <DetailRow label={t('courses.completed')} value={formatDate(enrollment.completedAt)} />
          )}
        </Card>
        <Section title={t('courses.progress')}>
          <Card>
            <View style={layout.padded}>
              <CourseProgress enrollment={enrollment} />
            </View>
            {lessons.map((lesson, index) => (
              <ListRow
                key={lesson.id}
                title={lesson.title}
                leading={
                  <LessonMarker
                    index={index}
                    isComplete={enrollment.completedLessonIds.includes(lesson.id)}
                  />
                }
              />
            ))}
          </Card>
        </Section>
      </ScrollContent>
    </Screen>
  );
}

export default function EnrollmentScreen() {
  const { t } = useTranslation();
  const { id } = useRouteParams<'Enrollment'>();
  const query = useCachedQuery(api.endpoints.enrollmentsRetrieve, { id });
  return (
    <QueryScreen
      skeleton={<SkeletonSections summaryRowCount={3} rowCounts={[4]} />}
      query={query}
      title={t('common.roles.learner')}
    >
      {(enrollment) => <EnrollmentDetail enrollment={enrollment} onRefresh={query.refresh} />}
    </QueryScreen>
  );
}
