import factory

from onefold.accounts.models import Member
from onefold.core.actors import Role
from onefold.notifications.models import Notification


class NotificationFactory(factory.django.DjangoModelFactory):
    recipient = factory.LazyFunction(lambda: Member.objects.get(role=Role.OWNER).user)
    kind = "assignment"
    title = "Task assigned to you"

    class Meta:
        model = Notification
