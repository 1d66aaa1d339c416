from io import BytesIO

from pypdf import PdfReader

from onefold.courses.tests.factories import CertificateFactory, LessonFactory
from tests.support import get_results


def test_certificate_stands_when_a_lesson_is_added(lesson, complete_lessons):
    certificate_id = complete_lessons(lesson)["certificateId"]
    LessonFactory(course=lesson.course)
    assert complete_lessons()["certificateId"] == certificate_id is not None


def test_certificate_outlives_its_course(api, learner_api, lesson, complete_lessons):
    complete_lessons(lesson)
    api.delete(f"/courses/{lesson.course_id}")
    titles = get_results(learner_api, "/learning/certificates", field="courseTitle")
    assert titles == ["Buying a home"]


def test_course_can_leave_certificates_to_staff(api, lesson, complete_lessons):
    api.patch(f"/courses/{lesson.course_id}", {"certifiesOnCompletion": False})
    assert complete_lessons(lesson)["certificateId"] is None


def test_issuing_twice_gives_one_certificate(api, enrollment):
    path = f"/enrollments/{enrollment.id}/certificate"
    assert api.post(path).json()["id"] == api.post(path).json()["id"]


def test_verification_page_accepts_a_lowercase_code(organization, visitor):
    page = visitor.get(f"/certificate/{CertificateFactory().code.lower()}")
    assert "This certificate is valid." in page.text


def test_revoked_certificates_page_shows_the_revocation(api, visitor):
    certificate = CertificateFactory()
    api.post(f"/certificates/{certificate.id}/revoke")
    assert "was revoked" in visitor.get(f"/certificate/{certificate.code}").text


def test_revoked_certificate_has_no_pdf(api, visitor):
    certificate = CertificateFactory()
    api.post(f"/certificates/{certificate.id}/revoke")
    assert visitor.get(f"/certificate/{certificate.code}/pdf").status_code == 404


def test_pdf_fits_long_names_on_one_page(organization, visitor):
    certificate = CertificateFactory(
        learner_name="한글 " + "Name " * 38, course_title="Title " * 33
    )
    response = visitor.get(f"/certificate/{certificate.code}/pdf")
    (page,) = PdfReader(BytesIO(response.content)).pages
    assert "한글" in page.extract_text()
