import pytest

from onefold.core.actors import Role
from onefold.courses.tests.factories import EnrollmentFactory, LessonFactory
from tests.support import create_member, sign_in


@pytest.fixture
def learner(organization):
    return create_member(Role.LEARNER)


@pytest.fixture
def learner_api(learner):
    return sign_in(learner)


@pytest.fixture
def enrollment(learner):
    return EnrollmentFactory(contact=learner.contact)


@pytest.fixture
def lesson(enrollment):
    return LessonFactory(course=enrollment.course)


@pytest.fixture
def complete_lessons(learner_api, enrollment):
    def send_completions(*lessons):
        body = {"completedLessonIds": [str(lesson.id) for lesson in lessons]}
        return learner_api.patch(f"/learning/enrollments/{enrollment.id}", body).json()

    return send_completions
