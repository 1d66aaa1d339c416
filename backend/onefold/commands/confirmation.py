"""Runs a previewed command: once, as its user, and all of its actions or none."""

from datetime import timedelta

from django.db import transaction
from django.utils import timezone
from django.utils.translation import gettext as _
from rest_framework.exceptions import ValidationError

from onefold.actions.catalog import ACTIONS
from onefold.commands.models import Command
from onefold.commands.resolution import REFERENCE_PREFIX, list_references
from onefold.core.actors import Actor
from onefold.core.errors import Conflict
from onefold.core.serializers import Row

PREVIEW_LIFETIME = timedelta(hours=1)


def check_confirmable(command: Command, is_delete_confirmed: bool) -> None:
    actions = [ACTIONS.get(preview["type"]) for preview in command.actions]
    if not actions or None in actions:
        raise Conflict(_("This command has nothing to confirm."), "nothing_to_confirm")
    if command.created_at < timezone.now() - PREVIEW_LIFETIME:
        raise Conflict(_("This preview has expired. Enter the command again."), "command_expired")
    if not is_delete_confirmed and any(action and action.is_destructive for action in actions):
        raise Conflict(_("A deletion needs its own confirmation."), "delete_not_confirmed")


def choose_params(command: Command, edits: list[Row] | None) -> list[Row]:
    """Return each action's params: the user's `edits` of the preview, or the preview's own."""
    if edits is None:
        for index, preview in enumerate(command.actions):
            for choice in preview["choices"]:
                message = _("Choose which one “%s” means.") % choice["query"]
                raise ValidationError({"actions": {str(index): {choice["name"]: message}}})
    elif [edit["type"] for edit in edits] != [preview["type"] for preview in command.actions]:
        raise ValidationError({"actions": _("Send the previewed actions, in the same order.")})
    return [action["params"] for action in edits or command.actions]


def run_action(actor: Actor, action_type: str, params: Row, earlier_results: list[Row]) -> Row:
    action = ACTIONS[action_type]
    ids = {f"{REFERENCE_PREFIX}{index}": each["id"] for index, each in enumerate(earlier_results)}
    references = {
        name: ids.get(params[name], params[name]) for name in list_references(action, params)
    }
    record = action.run(actor, params | references)
    if record is None:
        return {"type": action_type, "resource": None, "id": None}
    return {"type": action_type, "resource": record.resource_name, "id": str(record.pk)}


@transaction.atomic
def confirm_command(
    actor: Actor, command: Command, edits: list[Row] | None, is_delete_confirmed: bool
) -> list[Row]:
    """Run the locked `command`, or return its results if it has run already."""
    if command.results:
        return list(command.results)
    check_confirmable(command, is_delete_confirmed)
    results: list[Row] = []
    for index, params in enumerate(choose_params(command, edits)):
        try:
            results.append(run_action(actor, command.actions[index]["type"], params, results))
        except ValidationError as error:
            raise ValidationError({"actions": {str(index): error.detail}}) from error
    command.results = results
    command.save(update_fields=["results"])
    return results
