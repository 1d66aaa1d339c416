import factory
from django.utils import timezone

from onefold.bulk_actions.models import BulkAction
from onefold.core.actors import Role
from tests.support import create_member


class BulkActionFactory(factory.django.DjangoModelFactory):
    type = "delete"
    status = "ready"
    user = factory.LazyFunction(lambda: create_member(Role.MEMBER).user)
    deletion_time = factory.LazyFunction(timezone.now)

    class Meta:
        model = BulkAction
