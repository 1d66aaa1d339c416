"""Renames and deletes a tag in every record that stores it, deleted records included.

Contacts keep their updated_at and get no event of their own, so no workflow starts.
"""

from typing import Any

from django.contrib.postgres.fields import ArrayField
from django.db.models import Case, F, Func, QuerySet, TextField, Value, When
from django.utils import timezone
from django.utils.translation import gettext_lazy as _
from rest_framework.exceptions import NotFound

from onefold.bulk_actions.models import BulkAction, BulkActionStatus
from onefold.campaigns.models import Campaign, CampaignStatus
from onefold.contacts.locks import lock_batch_writes
from onefold.contacts.models import Contact, Tag
from onefold.contacts.saved_filters import replace_filter_tag
from onefold.core.actors import Actor
from onefold.core.errors import Conflict
from onefold.core.events import record_event
from onefold.core.realtime import publish_change
from onefold.core.text import fold_text
from onefold.forms.models import Form
from onefold.imports.models import ContactImport, ImportStatus
from onefold.tags.usage import TagUsage, load_usage
from onefold.workflows.tag_references import replace_workflow_tag


class TagBeingWritten(Conflict):
    default_code = "tag_in_use"
    default_detail = _("A tag is still being changed on many contacts. Try again in a moment.")


def call_array_function(function: str, *names: str) -> Func:
    values = [Value(name) for name in names]
    return Func(F("tags"), *values, function=function, output_field=ArrayField(TextField()))


def update_tag_lists(name: str, tags: Any) -> None:
    Contact.including_deleted.filter(tags__contains=[name]).update(tags=tags)
    forms = Form.including_deleted.filter(tags__contains=[name])
    forms.update(tags=tags, updated_at=timezone.now())


def list_pending_imports(name: str) -> QuerySet[ContactImport]:
    imports = ContactImport.objects.filter(tag=name)
    return imports.exclude(status__in=[ImportStatus.READY, ImportStatus.FAILED])


def check_change(actor: Actor, name: str, new_name: str) -> dict[str, TagUsage]:
    """Lock out other batch writes, and return the usage. A blank `new_name` is a deletion."""
    lock_batch_writes(actor)
    running_actions = BulkAction.objects.filter(tag=name, status=BulkActionStatus.RUNNING)
    # A running import has the tag in memory, and would write it to its remaining rows.
    running_imports = ContactImport.objects.filter(tag=name, status=ImportStatus.RUNNING)
    if running_actions.exists() or running_imports.exists():
        raise TagBeingWritten
    usage = load_usage()
    if name not in usage:
        raise NotFound(_("This tag no longer exists."))
    blockers = [reference for reference in usage[name].references if reference.blocks_deletion]
    if blockers and not new_name:
        message = _("“%s” depends on this tag. Change it first.") % blockers[0].name
        raise Conflict(message, "tag_in_use")
    return usage


def rename_tag(actor: Actor, name: str, new_name: str, usage: dict[str, TagUsage]) -> None:
    """If `new_name` is in use, the two tags become one."""

    def is_match(value: str) -> bool:
        return value == name or (value not in usage and fold_text(value) == fold_text(name))

    # The slowest statement comes first, so that the other rows stay locked only briefly.
    has_both = When(tags__contains=[new_name], then=call_array_function("array_remove", name))
    update_tag_lists(
        name, Case(has_both, default=call_array_function("array_replace", name, new_name))
    )
    replace_workflow_tag(is_match, new_name)
    replace_filter_tag(name, new_name)
    campaigns = Campaign.including_deleted.filter(audience_tag=name)
    campaigns.update(audience_tag=new_name, updated_at=timezone.now())
    list_pending_imports(name).update(tag=new_name)
    Tag.objects.filter(name=name).delete()
    tag, _is_new = Tag.objects.get_or_create(name=new_name)
    verb = "merged" if new_name in usage else "renamed"
    record_event(actor, verb, tag, name=new_name, previousName=name)


def delete_tag(actor: Actor, name: str) -> None:
    update_tag_lists(name, call_array_function("array_remove", name))
    drafts = Campaign.including_deleted.filter(audience_tag=name, status=CampaignStatus.DRAFT)
    drafts.update(audience_tag="", updated_at=timezone.now())
    list_pending_imports(name).update(tag="")
    tag, _is_new = Tag.objects.get_or_create(name=name)
    record_event(actor, "deleted", tag, name=name)
    tag.delete()


def apply_change(actor: Actor, name: str, new_name: str, usage: dict[str, TagUsage]) -> None:
    """Call it in the transaction of check_change(), which returned `usage`."""
    if new_name:
        rename_tag(actor, name, new_name, usage)
    else:
        delete_tag(actor, name)
    for model in (Contact, Campaign, Form):
        publish_change(model.resource_name)
