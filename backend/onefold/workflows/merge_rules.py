from uuid import UUID

from django.db.models import Exists, OuterRef, TextField, Value
from django.db.models.functions import Cast, Replace
from django.utils.translation import gettext as _

from onefold.contacts.models import Contact
from onefold.core.actors import Actor
from onefold.core.references import replace_id_in_json
from onefold.workflows.engine import use_organization_locale
from onefold.workflows.models import RECORD_MODELS, Workflow, WorkflowRun
from onefold.workflows.runs import stop_runs


def stop_parallel_runs(actor: Actor, target: Contact, source: Contact) -> None:
    """Stop `source`'s runs that would send the merged contact a sequence a second time."""
    other_records = dict.fromkeys(RECORD_MODELS.keys() - {"contact"})
    unfinished_runs = WorkflowRun.objects.filter(due_at__isnull=False, **other_records)
    workflow_ids = unfinished_runs.filter(contact=target).values("workflow_id")
    with use_organization_locale(actor.organization):
        reason = _("The contact was merged into one who is already in this workflow.")
    stop_runs(unfinished_runs.filter(contact=source, workflow__in=workflow_ids), reason)


def replace_trigger_keys(target: Contact, source: Contact) -> None:
    """Keep an occurrence that started a run for `source` from starting one for `target`."""
    runs = WorkflowRun.objects.filter(contact=source, trigger_key__contains=str(source.id))
    new_key = Replace("trigger_key", Value(str(source.id)), Value(str(target.id)))
    conflicts = WorkflowRun.objects.filter(
        workflow=OuterRef("workflow"), trigger_key=OuterRef("new_key")
    )
    runs.annotate(new_key=new_key).filter(Exists(conflicts)).update(
        trigger_key=Cast("id", TextField())
    )
    runs.update(trigger_key=new_key)


def prepare_contact_merge(actor: Actor, target: Contact, source: Contact) -> dict[UUID, UUID]:
    stop_parallel_runs(actor, target, source)
    replace_trigger_keys(target, source)
    # A step can name a fixed contact, and the runs of any contact hold a copy of that step.
    workflows = Workflow.including_deleted.alias(json_text=Cast("steps", TextField()))
    workflow_ids = workflows.filter(json_text__contains=str(source.id)).values_list("id", flat=True)
    runs = WorkflowRun.objects.filter(workflow__in=list(workflow_ids))
    replace_id_in_json(runs, "steps", source.id, target.id)
    return {}
