from onefold.core.models import Event
from onefold.courses.learning_views import QUIZ_ATTEMPTS_PER_HOUR
from onefold.courses.tests.factories import QUESTIONS, LessonFactory
from tests.support import get_results


def get_progress(learner_api):
    return get_results(learner_api, "/learning/enrollments", field="progress")[0]


def submit_answers(learner_api, quiz, answers):
    return learner_api.post(f"/learning/lessons/{quiz.id}/attempts", {"answers": answers})


def test_added_lesson_halves_progress_which_never_passes_100(learner_api, lesson, complete_lessons):
    assert complete_lessons(lesson)["progress"] == 100
    second_lesson = LessonFactory(course=lesson.course)
    assert get_progress(learner_api) == 50
    assert complete_lessons(lesson, second_lesson, second_lesson)["progress"] == 100


def test_completion_event_is_recorded_once_with_the_contact(learner, lesson, complete_lessons):
    complete_lessons(lesson)
    complete_lessons(LessonFactory(course=lesson.course))
    events = Event.objects.filter(type="enrollment.completed")
    assert [event.contact_id for event in events] == [learner.contact_id]


def test_deleting_the_last_open_lesson_completes_the_course(api, lesson, complete_lessons):
    open_lesson = LessonFactory(course=lesson.course)
    complete_lessons(lesson)
    api.delete(f"/lessons/{open_lesson.id}")
    assert get_results(api, "/enrollments", field="certificateIssuedAt") != [None]


def test_course_without_lessons_is_not_complete(api, lesson):
    api.delete(f"/lessons/{lesson.id}")
    assert get_results(api, "/enrollments", field="completedAt") == [None]


def test_completions_from_two_devices_add_up(lesson, complete_lessons):
    second_lesson = LessonFactory(course=lesson.course)
    complete_lessons(lesson)
    assert complete_lessons(second_lesson)["progress"] == 100


def test_quiz_and_foreign_lessons_cannot_be_marked_complete(lesson, complete_lessons):
    quiz = LessonFactory(course=lesson.course, questions=QUESTIONS)
    assert complete_lessons(lesson, quiz, LessonFactory())["completedLessonIds"] == [str(lesson.id)]


def test_score_below_the_pass_mark_completes_nothing(learner_api, enrollment):
    quiz = LessonFactory(course=enrollment.course, questions=QUESTIONS, pass_mark=51)
    result = submit_answers(learner_api, quiz, [1, 1]).json()
    assert result == {"score": 50, "correctCount": 1, "passed": False}
    assert get_progress(learner_api) == 0


def test_score_at_the_pass_mark_completes_the_lesson(learner_api, enrollment):
    quiz = LessonFactory(course=enrollment.course, questions=QUESTIONS, pass_mark=50)
    submit_answers(learner_api, quiz, [1, 1])
    assert get_progress(learner_api) == 100


def test_answers_to_an_older_quiz_are_refused(learner_api, enrollment):
    quiz = LessonFactory(course=enrollment.course, questions=QUESTIONS)
    assert submit_answers(learner_api, quiz, [1]).json()["code"] == "quiz_changed"


def test_quiz_attempts_are_rate_limited(learner_api, enrollment):
    quiz = LessonFactory(course=enrollment.course, questions=QUESTIONS)
    for _ in range(QUIZ_ATTEMPTS_PER_HOUR):
        submit_answers(learner_api, quiz, [0, 1])
    assert submit_answers(learner_api, quiz, [1, 0]).status_code == 429
