"""Reads a command and stores its preview. Nothing here writes a business record."""

from datetime import timedelta
from difflib import get_close_matches

from django.utils import timezone, translation
from django.utils.translation import gettext as _
from rest_framework.exceptions import PermissionDenied

from onefold.actions.catalog import ACTIONS
from onefold.commands.clause import Context, Intent
from onefold.commands.language import get_language
from onefold.commands.model_parser import request_intents
from onefold.commands.models import Command
from onefold.commands.parser import parse_in_any_language
from onefold.commands.questions import QUESTIONS, answer_question, find_records
from onefold.commands.resolution import resolve_intents
from onefold.core.actors import Actor
from onefold.core.rate_limits import RateLimited, enforce_rate_limit
from onefold.core.serializers import Row
from onefold.providers.errors import ProviderError, ProviderRefused
from onefold.providers.models import ProviderKind
from onefold.providers.services import find_provider

MODEL_CALLS_PER_MINUTE = 30
SUGGESTION_COUNT = 4


def ask_model(text: str, context: Context) -> tuple[list[Intent], str]:
    """Return the model's intents, or none and the reason that it could not be used."""
    provider = find_provider(ProviderKind.AI)
    if provider is None or not context.actor.organization.is_active:
        return [], ""
    try:
        key = f"command:{context.actor.user_id}"
        enforce_rate_limit(key, MODEL_CALLS_PER_MINUTE, timedelta(minutes=1))
        return request_intents(provider, text, context), ""
    except ProviderRefused as error:
        return [], str(error)
    except (ProviderError, RateLimited):
        return [], _("The AI provider could not be used, so the built-in rules read this.")


def read_answer(intent: Intent, context: Context) -> Row | None:
    if intent.type == "find_record":
        return find_records(intent.values["query"], context)
    if intent.type != "answer_question":
        return None
    question = QUESTIONS[intent.values["question"]]
    if context.actor.role not in question.roles:
        raise PermissionDenied(_("Your role does not allow this."))
    return answer_question(question, intent.values.get("period"), context)


def build_preview(intents: list[Intent], context: Context) -> Row:
    if writes := [intent for intent in intents if intent.type in ACTIONS]:
        return {"actions": resolve_intents(writes, context), "answer": None}
    actions = [
        {"type": intent.type, "params": intent.values, "choices": [], "options": [], "errors": {}}
        for intent in intents[:1]
    ]
    return {"actions": actions, "answer": read_answer(intents[0], context) if intents else None}


def list_examples() -> list[str]:
    return get_language(translation.get_language()).examples


def preview_command(actor: Actor, text: str) -> Row:
    context = Context(actor, get_language(translation.get_language()), timezone.localtime())
    intents, notice = ask_model(text, context)
    source = "ai" if intents else "rules"
    if not intents:
        intents, context = parse_in_any_language(text, context)
    preview = build_preview(intents, context)
    assert actor.user_id is not None
    command = Command.objects.create(user_id=actor.user_id, text=text, actions=preview["actions"])
    suggestions = [] if intents else get_close_matches(text, list_examples(), SUGGESTION_COUNT, 0)
    return preview | {
        "id": command.id,
        "source": source,
        "notice": notice,
        "suggestions": suggestions,
    }
