from onefold.accounts.models import Member
from onefold.core.actors import STAFF_ROLES, Role
from onefold.courses.learning_views import LEARNER_ROLES
from onefold.courses.tests.factories import (
    CertificateFactory,
    CourseFactory,
    EnrollmentFactory,
    LessonFactory,
)
from tests.route_table import Route, list_read_routes, list_resource_routes


def create_own_enrollment():
    return EnrollmentFactory(contact=Member.objects.get(role=Role.LEARNER).contact)


def create_own_lesson():
    return LessonFactory(course=create_own_enrollment().course)


def create_own_certificate():
    return CertificateFactory(contact=Member.objects.get(role=Role.LEARNER).contact)


ROUTES = [
    *list_resource_routes("/courses", CourseFactory, STAFF_ROLES),
    Route("POST", "/courses/{}/enroll-tag", STAFF_ROLES, CourseFactory),
    *list_resource_routes("/lessons", LessonFactory, STAFF_ROLES),
    *list_read_routes("/enrollments", EnrollmentFactory, STAFF_ROLES),
    Route("POST", "/enrollments", STAFF_ROLES),
    Route("DELETE", "/enrollments/{}", STAFF_ROLES, EnrollmentFactory),
    Route("POST", "/enrollments/{}/invitation", STAFF_ROLES, EnrollmentFactory),
    Route("POST", "/enrollments/{}/certificate", STAFF_ROLES, EnrollmentFactory),
    *list_read_routes("/certificates", CertificateFactory, STAFF_ROLES),
    Route("POST", "/certificates/{}/revoke", STAFF_ROLES, CertificateFactory),
    *list_read_routes("/learning/enrollments", create_own_enrollment, LEARNER_ROLES),
    Route("PATCH", "/learning/enrollments/{}", LEARNER_ROLES, create_own_enrollment),
    Route("GET", "/learning/lessons/{}", LEARNER_ROLES, create_own_lesson),
    Route("POST", "/learning/lessons/{}/attempts", LEARNER_ROLES, create_own_lesson),
    *list_read_routes("/learning/certificates", create_own_certificate, LEARNER_ROLES),
]
