from onefold.courses.tests.factories import (
    QUESTIONS,
    CertificateFactory,
    EnrollmentFactory,
    LessonFactory,
)
from tests.support import get_results


def test_learner_receives_no_quiz_answer(learner_api, enrollment):
    quiz = LessonFactory(course=enrollment.course, questions=QUESTIONS)
    questions = learner_api.get(f"/learning/lessons/{quiz.id}").json()["questions"]
    assert [set(question) for question in questions] == [{"prompt", "options"}] * 2
    outline = get_results(learner_api, "/learning/enrollments", field="lessons")[0][0]
    assert outline == {"id": str(quiz.id), "title": quiz.title, "hasQuiz": True, "hasVideo": False}


def test_learner_lists_only_their_own_rows(learner_api, enrollment):
    CertificateFactory(contact=EnrollmentFactory(course=enrollment.course).contact)
    assert get_results(learner_api, "/learning/enrollments", field="id") == [str(enrollment.id)]
    assert get_results(learner_api, "/learning/certificates") == []


def test_another_learners_records_are_not_found(learner_api, enrollment):
    other = EnrollmentFactory()
    quiz = LessonFactory(course=other.course, questions=QUESTIONS)
    responses = [
        learner_api.get(f"/learning/enrollments/{other.id}"),
        learner_api.patch(f"/learning/enrollments/{other.id}", {"completedLessonIds": []}),
        learner_api.get(f"/learning/lessons/{quiz.id}"),
        learner_api.post(f"/learning/lessons/{quiz.id}/attempts", {"answers": [1, 0]}),
        learner_api.get(f"/learning/certificates/{CertificateFactory().id}"),
    ]
    assert {response.status_code for response in responses} == {404}


def test_draft_is_hidden_from_its_learners(api, learner_api, lesson):
    api.patch(f"/courses/{lesson.course_id}", {"published": False})
    assert get_results(learner_api, "/learning/enrollments") == []
    assert learner_api.get(f"/learning/lessons/{lesson.id}").status_code == 404


def test_socket_events_skip_a_classmate(lesson, complete_lessons, published_events):
    classmate = EnrollmentFactory(course=lesson.course).contact
    complete_lessons(lesson)
    audience = {name for event in published_events for name in event.get("audience", ())}
    assert audience
    assert audience.isdisjoint({"learner", str(classmate.id)})
