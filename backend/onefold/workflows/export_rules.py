from django.utils import timezone
from django.utils.translation import gettext as _

from onefold.workflows.models import Rotation, Workflow, WorkflowRun
from onefold.workflows.runs import stop_runs
from onefold.workflows.services import update_requested_events

EXPORTED_MODELS = [Workflow, WorkflowRun, Rotation]
EXCLUDED_FIELDS = {Workflow: ["token"]}


def finish_restore() -> None:
    """Stop the runs that the original organization may have continued since the export."""
    due_runs = WorkflowRun.objects.filter(due_at__lte=timezone.now())
    stop_runs(due_runs, _("This run was due when the export was restored."))
    update_requested_events()
