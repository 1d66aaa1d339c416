import pytest

from onefold.courses.tests.factories import QUESTIONS, CourseFactory
from onefold.files.tests.factories import StoredFileFactory


def test_course_is_created_as_a_draft_with_ordered_lessons(api):
    body = {"title": "Basics", "lessons": [{"title": "One"}, {"title": "Two"}]}
    course = api.post("/courses", body).json()
    assert course["published"] is False
    assert [(each["title"], each["order"]) for each in course["lessons"]] == [
        ("One", 0),
        ("Two", 1),
    ]


def test_new_lesson_goes_last(api, lesson):
    assert api.post("/lessons", {"courseId": lesson.course_id, "title": "Two"}).json()["order"] == 1


def test_lesson_content_is_sanitized(api, lesson):
    response = api.patch(f"/lessons/{lesson.id}", {"content": "<p>Hi</p><script>x</script>"})
    assert response.json()["content"] == "<p>Hi</p>"


def test_quiz_round_trips_for_staff(api, lesson):
    response = api.patch(f"/lessons/{lesson.id}", {"questions": QUESTIONS})
    assert response.json()["questions"] == QUESTIONS


def test_attachment_reaches_the_learner(api, learner_api, lesson):
    stored_file = StoredFileFactory()
    api.patch(f"/lessons/{lesson.id}", {"fileIds": [stored_file.id], "baseValues": {"fileIds": []}})
    files = learner_api.get(f"/learning/lessons/{lesson.id}").json()["files"]
    assert [each["id"] for each in files] == [str(stored_file.id)]


@pytest.mark.parametrize(
    "body",
    [
        {"videoUrl": "javascript:alert(1)"},
        {"passMark": 101},
        {"questions": [{"prompt": "Why?", "options": ["A", "B"], "correctIndex": 2}]},
        {"questions": [{"prompt": "Why?", "options": ["A"], "correctIndex": 0}]},
    ],
)
def test_invalid_lesson_value_is_refused(api, lesson, body):
    assert api.patch(f"/lessons/{lesson.id}", body).status_code == 400


def test_lesson_cannot_move_to_another_course(api, lesson):
    assert api.patch(f"/lessons/{lesson.id}", {"courseId": CourseFactory().id}).status_code == 400
