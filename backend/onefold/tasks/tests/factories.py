import factory

from onefold.tasks.models import Task


class TaskFactory(factory.django.DjangoModelFactory):
    title = factory.Sequence("Task {}".format)

    class Meta:
        model = Task
