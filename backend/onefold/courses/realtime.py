from collections.abc import Iterable
from uuid import UUID

from onefold.core.realtime import publish_change
from onefold.courses.models import Enrollment


def publish_to_learners(contact_ids: Iterable[UUID]) -> None:
    publish_change("learning", roles=(), contact_ids=contact_ids)


def publish_course_change(course_id: UUID) -> None:
    enrollments = Enrollment.objects.filter(course=course_id)
    publish_to_learners(enrollments.values_list("contact_id", flat=True))
