from typing import Any

from django.db.models import QuerySet

from onefold.accounts.models import MemberStatus, User
from onefold.core.actors import STAFF_ROLES
from onefold.core.serializers import RelatedIdField
from onefold.core.tenancy import get_active_organization_id


class StaffUserField(RelatedIdField):
    """The user id of an invited or active staff member of the active organization."""

    def __init__(self, **options: Any) -> None:
        super().__init__(queryset=User.objects, **options)

    def get_queryset(self) -> QuerySet[User]:
        return User.objects.filter(
            memberships__organization_id=get_active_organization_id(),
            memberships__role__in=STAFF_ROLES,
            memberships__status__in=[MemberStatus.INVITED, MemberStatus.ACTIVE],
        )
