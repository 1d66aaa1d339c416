import { coursesResource } from '../resources/courses';
import { learningEnrollmentsResource } from '../resources/learningEnrollments';
import { lessonsResource } from '../resources/lessons';
import { type Role, STAFF_ROLES, TEAM_ROLES } from '../utils/roles';
import type { Feature } from './types';

declare module '../navigation/routes' {
  interface RouteParams {
    Courses: undefined;
    Course: { id: string };
    CourseForm: { id?: string } | undefined;
    /** `id` edits a lesson. `courseId` adds one. */
    LessonForm: { id?: string; courseId?: string } | undefined;
    Learners: { courseId?: string } | undefined;
    Enrollment: { id: string };
    EnrollmentForm: { courseId?: string; contactId?: string } | undefined;
    Certificates: undefined;
    Certificate: { id: string };
    LearningCourse: { id: string };
    Lesson: { enrollmentId: string; id: string };
    Quiz: { enrollmentId: string; id: string };
  }
}

const EDUCATOR_ROLES: readonly Role[] = ['educator'];
const LEARNER_ROLES: readonly Role[] = ['learner'];

const getCoursesScreen = () => require('../screens/courses/CoursesScreen').default;
const getLearnersScreen = () => require('../screens/courses/LearnersScreen').default;
const getCertificatesScreen = () => require('../screens/courses/CertificatesScreen').default;

export const coursesFeature: Feature = {
  resources: [coursesResource, lessonsResource, learningEnrollmentsResource],
  dependentTags: {
    courses: ['enrollments'],
    lessons: ['courses', 'enrollments'],
    enrollments: ['courses'],
    certificates: ['enrollments'],
    [learningEnrollmentsResource.name]: ['learning'],
  },
  tabs: [
    {
      name: 'CoursesTab',
      path: 'courses',
      labelKey: 'courses.title',
      icon: 'school-outline',
      activeIcon: 'school',
      roles: EDUCATOR_ROLES,
      order: 20,
      getComponent: getCoursesScreen,
    },
    {
      name: 'LearnersTab',
      path: 'learners',
      labelKey: 'courses.learners',
      icon: 'account-group-outline',
      activeIcon: 'account-group',
      roles: EDUCATOR_ROLES,
      order: 30,
      getComponent: getLearnersScreen,
    },
    {
      name: 'MyCourses',
      path: '',
      labelKey: 'courses.myCourses',
      icon: 'school-outline',
      activeIcon: 'school',
      roles: LEARNER_ROLES,
      order: 10,
      getComponent: () => require('../screens/learning/MyCoursesScreen').default,
    },
    {
      name: 'CertificatesTab',
      path: 'certificates',
      labelKey: 'courses.certificates',
      icon: 'certificate-outline',
      activeIcon: 'certificate',
      roles: LEARNER_ROLES,
      order: 20,
      getComponent: getCertificatesScreen,
    },
  ],
  screens: [
    { name: 'Courses', path: 'courses', roles: TEAM_ROLES, getComponent: getCoursesScreen },
    {
      name: 'Course',
      path: 'courses/:id',
      resourceName: 'courses',
      roles: STAFF_ROLES,
      getComponent: () => require('../screens/courses/CourseScreen').default,
    },
    {
      name: 'CourseForm',
      path: 'course-form/:id?',
      roles: STAFF_ROLES,
      getComponent: () => require('../screens/courses/CourseFormScreen').default,
    },
    {
      name: 'LessonForm',
      path: 'lesson-form/:id?',
      resourceName: 'lessons',
      roles: STAFF_ROLES,
      getComponent: () => require('../screens/courses/LessonFormScreen').default,
    },
    { name: 'Learners', path: 'enrollments', roles: STAFF_ROLES, getComponent: getLearnersScreen },
    {
      name: 'Enrollment',
      path: 'enrollments/:id',
      resourceName: 'enrollments',
      roles: STAFF_ROLES,
      getComponent: () => require('../screens/courses/EnrollmentScreen').default,
    },
    {
      name: 'EnrollmentForm',
      path: 'enrollment-form',
      roles: STAFF_ROLES,
      getComponent: () => require('../screens/courses/EnrollmentFormScreen').default,
    },
    {
      name: 'Certificates',
      path: 'certificates',
      roles: STAFF_ROLES,
      getComponent: getCertificatesScreen,
    },
    {
      name: 'Certificate',
      path: 'certificates/:id',
      resourceName: 'certificates',
      roles: [...STAFF_ROLES, ...LEARNER_ROLES],
      getComponent: () => require('../screens/courses/CertificateScreen').default,
    },
    {
      name: 'LearningCourse',
      path: 'learning/:id',
      resourceName: learningEnrollmentsResource.name,
      roles: LEARNER_ROLES,
      getComponent: () => require('../screens/learning/LearningCourseScreen').default,
    },
    {
      name: 'Lesson',
      path: 'learning/:enrollmentId/lessons/:id',
      roles: LEARNER_ROLES,
      getComponent: () => require('../screens/learning/LessonScreen').default,
    },
    {
      name: 'Quiz',
      path: 'learning/:enrollmentId/quizzes/:id',
      roles: LEARNER_ROLES,
      getComponent: () => require('../screens/learning/QuizScreen').default,
    },
  ],
  menuItems: [
    {
      section: 'deliver',
      route: 'Courses',
      labelKey: 'courses.title',
      icon: 'school',
      tone: 'teal',
      roles: TEAM_ROLES,
      order: 20,
    },
  ],
  slots: [
    {
      slot: 'contactMenu',
      roles: TEAM_ROLES,
      order: 40,
      getComponent: () => require('../components/courses/EnrollContactRow').EnrollContactRow,
    },
  ],
  timelineRows: {
    'enrollment.created': ({ data }, t) => ({
      icon: 'school-outline',
      tone: 'teal',
      title: t('courses.events.enrolled', { title: data.title }),
    }),
    'enrollment.completed': ({ data }, t) => ({
      icon: 'school',
      tone: 'success',
      title: t('courses.events.completed', { title: data.title }),
    }),
    'enrollment.deleted': ({ data }, t) => ({
      icon: 'school-outline',
      tone: 'neutral',
      title: t('courses.events.removed', { title: data.title }),
      target: { resource: 'courses', recordId: String(data.courseId) },
    }),
    'certificate.issued': ({ data }, t) => ({
      icon: 'certificate-outline',
      tone: 'success',
      title: t('courses.certificateIssued'),
      subtitle: String(data.title),
    }),
    'certificate.revoked': ({ data }, t) => ({
      icon: 'certificate-outline',
      tone: 'error',
      title: t('courses.certificateRevoked'),
      subtitle: String(data.title),
    }),
  },
};
