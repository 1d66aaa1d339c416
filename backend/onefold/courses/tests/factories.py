import factory

from onefold.contacts.tests.factories import ContactFactory
from onefold.courses.models import Certificate, Course, Enrollment, Lesson

QUESTIONS = [
    {"prompt": "What comes first?", "options": ["An offer", "A budget"], "correctIndex": 1},
    {"prompt": "Who pays the deposit?", "options": ["The buyer", "The seller"], "correctIndex": 0},
]


class CourseFactory(factory.django.DjangoModelFactory):
    title = "Buying a home"
    published = True

    class Meta:
        model = Course


class LessonFactory(factory.django.DjangoModelFactory):
    course = factory.SubFactory(CourseFactory)
    title = factory.Sequence("Lesson {}".format)

    class Meta:
        model = Lesson


class EnrollmentFactory(factory.django.DjangoModelFactory):
    course = factory.SubFactory(CourseFactory)
    contact = factory.SubFactory(ContactFactory)

    class Meta:
        model = Enrollment


class CertificateFactory(factory.django.DjangoModelFactory):
    contact = factory.SubFactory(ContactFactory)
    learner_name = "Ana Álvarez"
    course_title = "Buying a home"

    class Meta:
        model = Certificate
