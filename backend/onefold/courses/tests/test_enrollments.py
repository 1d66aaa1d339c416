from onefold.contacts.tests.factories import ContactFactory
from onefold.courses.tests.factories import CourseFactory
from tests.support import get_results


def enroll_contact(api, course, contact):
    return api.post("/enrollments", {"courseId": course.id, "contactId": contact.id})


def test_enrolling_twice_invites_once(api, mailoutbox):
    course, contact = CourseFactory(), ContactFactory(email="ana@example.com")
    ids = {enroll_contact(api, course, contact).json()["id"] for _ in range(2)}
    assert (len(ids), [mail.to for mail in mailoutbox]) == (1, [["ana@example.com"]])


def test_contact_without_an_email_is_refused(api):
    assert enroll_contact(api, CourseFactory(), ContactFactory()).json()["code"] == "no_email"


def test_invitation_waits_until_the_course_is_published(api, mailoutbox):
    course = CourseFactory(published=False)
    enroll_contact(api, course, ContactFactory(email="ana@example.com"))
    assert mailoutbox == []
    api.patch(f"/courses/{course.id}", {"published": True})
    assert len(mailoutbox) == 1


def test_tag_enrolls_the_contacts_with_an_email(api):
    ContactFactory(email="ana@example.com", tags=["buyer"])
    ContactFactory(tags=["buyer"])
    ContactFactory(email="omar@example.com")
    response = api.post(f"/courses/{CourseFactory().id}/enroll-tag", {"tag": "buyer"})
    assert response.json() == {"enrolledCount": 1, "skippedCount": 1}
    assert get_results(api, "/enrollments", field="learnerEmail") == ["ana@example.com"]


def test_changed_email_gains_no_access_from_another_enrollment(api, learner, enrollment):
    api.patch(f"/contacts/{learner.contact_id}", {"email": "new@example.com"})
    response = enroll_contact(api, CourseFactory(), learner.contact)
    assert response.json()["learnerEmail"] == learner.user.email


def test_new_invitation_moves_access_to_the_changed_email(api, learner, learner_api, enrollment):
    api.patch(f"/contacts/{learner.contact_id}", {"email": "new@example.com"})
    response = api.post(f"/enrollments/{enrollment.id}/invitation")
    assert response.json()["learnerEmail"] == "new@example.com"
    assert learner_api.get("/learning/enrollments").status_code == 403


def test_removing_the_last_enrollment_ends_access(api, learner_api, enrollment):
    api.delete(f"/enrollments/{enrollment.id}")
    assert learner_api.get("/learning/enrollments").status_code == 403


def test_enrollments_filter_by_progress(api, enrollment, lesson, complete_lessons):
    complete_lessons(lesson)
    assert get_results(api, "/enrollments", {"maxProgress": 99}) == []
    assert get_results(api, "/enrollments", {"minProgress": 100}, "id") == [str(enrollment.id)]
