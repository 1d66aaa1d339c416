from django.utils import timezone
from django.utils.translation import gettext as _

from onefold.core.actors import Actor
from onefold.workflows.models import Rotation, Workflow, WorkflowRun
from onefold.workflows.runs import stop_runs
from onefold.workflows.services import update_requested_events
from onefold.workflows.timed_triggers import RUN_BUILDERS

EXPORTED_MODELS = [Workflow, WorkflowRun, Rotation]
EXCLUDED_FIELDS = {Workflow: ["token"]}


def finish_restore() -> None:
    update_requested_events()


def skip_overdue_work(actor: Actor) -> None:
    due_runs = WorkflowRun.objects.filter(due_at__lte=timezone.now())
    stop_runs(due_runs, _("This run was due when the data was restored."))
    timed_workflows = Workflow.objects.filter(enabled=True, trigger__type__in=list(RUN_BUILDERS))
    timed_workflows.update(listens_since=timezone.now())
