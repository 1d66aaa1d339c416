import type { Course, CourseRequest, CoursesListApiArg } from '../services/generated/api';
import { type Resource, TIMESTAMP_ORDERINGS } from '../store/resource';
import { includesText } from '../utils/text';

export const coursesResource: Resource<Course, CoursesListApiArg, CourseRequest> = {
  name: 'courses',
  defaults: {
    title: '',
    description: '',
    coverId: null,
    coverUrl: null,
    published: false,
    certifiesOnCompletion: true,
    lessons: [],
    learnerCount: 0,
  },
  getLabel: (course) => course.title,
  filters: { search: (course, search) => includesText(course.title, search) },
  orderings: TIMESTAMP_ORDERINGS,
  defaultOrdering: '-createdAt',
  formRoute: 'CourseForm',
  fieldLabelsKey: 'courses.fields',
};
