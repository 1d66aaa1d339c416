import factory

from onefold.workflows.models import RunStatus, Workflow, WorkflowRun


class WorkflowFactory(factory.django.DjangoModelFactory):
    name = "Follow-up"

    class Meta:
        model = Workflow


class WorkflowRunFactory(factory.django.DjangoModelFactory):
    workflow = factory.SubFactory(WorkflowFactory)
    trigger_key = factory.Sequence(str)
    steps = []
    status = RunStatus.OK

    class Meta:
        model = WorkflowRun
