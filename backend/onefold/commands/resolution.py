"""Turns intents into previews: names become ids, or a choice where a name is not unique."""

from dataclasses import dataclass, field
from typing import Any

from django.db.models import Q
from django.utils import timezone
from django.utils.dateparse import parse_datetime
from django.utils.translation import gettext as _
from rest_framework.exceptions import ValidationError

from onefold.actions.base import Action
from onefold.actions.catalog import ACTIONS
from onefold.actions.parameters import Kind, Parameter, set_param
from onefold.actions.records import describe_record
from onefold.commands.clause import Context, Intent
from onefold.commands.names import find_candidates
from onefold.core.exception_handler import describe_validation_error
from onefold.core.serializers import Row
from onefold.core.text import fold_text

# `action:0` stands for the record that the command's first action creates.
REFERENCE_PREFIX = "action:"
CREATED_KINDS = {
    "create_contact": Kind.CONTACT,
    "create_deal": Kind.DEAL,
    "create_task": Kind.TASK,
    "create_invoice": Kind.INVOICE,
}
# The pronoun that the prompt specifies, in every language.
MODEL_PRONOUN = "it"


def add_time_zone(text: str) -> str:
    """Fix the offset of a local time, so that the confirmation cannot read it in another zone."""
    try:
        instant = parse_datetime(text)
    except ValueError:
        return text
    return timezone.make_aware(instant).isoformat() if instant and not instant.tzinfo else text


@dataclass
class Resolver:
    context: Context
    # The options of the last record of each kind that the command named or created.
    previous_options: dict[Kind, list[Row]] = field(default_factory=dict)
    previous_deal: Any = None

    def find_options(self, action: Action, parameter: Parameter, name: str) -> list[Row]:
        kind = parameter.kind
        previous = self.previous_options.get(kind, [])
        if name == MODEL_PRONOUN or self.context.language.is_word("pronouns", name):
            return previous
        if previous and previous[0]["id"].startswith(REFERENCE_PREFIX):
            label_words = set(fold_text(previous[0]["label"]).split())
            if label_words.issuperset(fold_text(name).split()):
                return previous
        is_scoped = kind == Kind.STAGE and self.previous_deal
        scope = Q(pipeline_id=self.previous_deal.pipeline_id) if is_scoped else None
        records = find_candidates(kind, name, self.context, action.name, scope)
        if kind == Kind.DEAL:
            self.previous_deal = records[0] if len(records) == 1 else None
        return [describe_record(kind, record) for record in records]

    def remember_created_record(self, action: Action, params: Row, index: int) -> None:
        names = filter(None, (params.get(name) for name in ("firstName", "lastName", "title")))
        label = " ".join(names) or _("New invoice")
        option = {
            "id": f"{REFERENCE_PREFIX}{index}",
            "label": label,
            "detail": _("Created above"),
            "currency": "",
        }
        self.previous_options[CREATED_KINDS[action.name]] = [option]

    def resolve_intent(self, intent: Intent, index: int) -> Row:
        action = ACTIONS[intent.type]
        action.check_permission(self.context.actor)
        params: Row = {}
        choices, options = [], []
        for parameter in (each for each in action.parameters if each.name in intent.values):
            value = intent.values[parameter.name]
            if not parameter.is_record:
                is_instant = parameter.kind == Kind.DATE_TIME
                set_param(params, parameter.name, add_time_zone(value) if is_instant else value)
                continue
            matches = self.find_options(action, parameter, value)
            self.previous_options[parameter.kind] = matches
            options += matches
            if len(matches) == 1:
                set_param(params, parameter.name, matches[0]["id"])
            else:
                choices.append({"name": parameter.name, "query": value, "options": matches})
        if action.name in CREATED_KINDS:
            self.remember_created_record(action, params, index)
        preview = {"type": action.name, "params": params, "choices": choices, "options": options}
        questions = {
            name: [_("The time is not clear. Choose the date and time.")]
            for name in intent.ambiguous_names
        }
        return preview | {"errors": self.list_errors(action, params, choices) | questions}

    def list_errors(self, action: Action, params: Row, choices: list[Row]) -> Row:
        deferred_names = [*list_references(action, params), *(each["name"] for each in choices)]
        try:
            action.validate_params(self.context.actor, params, deferred_names)
        except ValidationError as error:
            return dict(describe_validation_error(error)["fields"])
        return {}


def list_references(action: Action, params: Row) -> list[str]:
    """List the parameters that name the record of an earlier action."""
    return [
        parameter.name
        for parameter in action.parameters
        if parameter.is_record and str(params.get(parameter.name)).startswith(REFERENCE_PREFIX)
    ]


def resolve_intents(intents: list[Intent], context: Context) -> list[Row]:
    """Raises PermissionDenied if the actor may not run one of the actions."""
    resolver = Resolver(context)
    return [resolver.resolve_intent(intent, index) for index, intent in enumerate(intents)]
