"""The rule-based parser: splits a command into clauses and matches each against the rules."""

import re
import unicodedata

from django.utils.text import capfirst

from onefold.actions.catalog import ACTIONS
from onefold.actions.parameters import VALUES_PREFIX, Kind
from onefold.commands.clause import Clause, Context, Intent
from onefold.commands.extractors import EXTRACTORS, Values
from onefold.commands.language import Rule, find_choice, fold_characters
from onefold.commands.names import count_name_words, find_candidates, find_mention
from onefold.contacts.visitors import split_full_name
from onefold.core.text import to_camel_case

MAX_ACTION_COUNT = 5
QUESTION_GROUP_PREFIX = "question_"
# Everything after the recipient is the message, even where it reads as a command.
MESSAGE_TYPES = {"send_email", "send_sms", "create_note", "notify_member"}
# "Remind me to call Ana and email her the offer" is one task, and sends nothing.
TYPES_AFTER_TASK = {"create_task", "create_meeting", "add_tag", "create_deal", "move_deal"}
TYPES_WITH_MENTIONS = {"create_task", "create_meeting"}
GENERIC_NAMES = {Kind.DATE: "date", Kind.DATE_TIME: "date", Kind.MONEY: "amount"}


def split_leading_name(text: str, context: Context) -> tuple[str, str]:
    """Split "Dana running late" after the contact's name, or after one word if none matches."""
    words = text.split()
    word_count = count_name_words(words, context) or 1
    return " ".join(words[:word_count]), " ".join(words[word_count:])


def read_groups(match: re.Match[str], clause: Clause, context: Context) -> Values:
    choices = context.language.data["choices"]
    values: Values = {}
    for name in (name for name, text in match.groupdict().items() if text):
        text = clause.text[slice(*match.span(name))]
        if name.startswith(QUESTION_GROUP_PREFIX):
            values["question"] = name.removeprefix(QUESTION_GROUP_PREFIX)
        elif name.startswith("contactId_"):
            other_name = name.removeprefix("contactId_")
            values["contactId"], values[other_name] = split_leading_name(text, context)
        elif name == "full_name":
            values |= {to_camel_case(key): part for key, part in split_full_name(text).items()}
        elif name in choices:
            values[name] = find_choice(choices[name], text) or ""
        else:
            is_quoted = text[0] in '"“«' and text[-1] in '"”»'
            values[name] = text[1:-1] if is_quoted else text
    if "field" in values:
        values[values.pop("field")] = values.pop("field_value")
    return values


def build_intent(action_type: str, values: Values, context: Context) -> Intent:
    """Give generic `values` such as "date" the names of the action's parameters."""
    if action_type not in ACTIONS:
        return Intent(action_type, values)
    if action_type in TYPES_WITH_MENTIONS and (name := find_mention(values["title"], context)):
        values["contactId"] = name
    if action_type == "create_deal":
        values.setdefault("title", values.get("contactId", ""))
    values["title"] = capfirst(values.get("title", ""))
    intent = Intent(action_type)
    for parameter in ACTIONS[action_type].parameters:
        name = GENERIC_NAMES.get(parameter.kind, parameter.name.removeprefix(VALUES_PREFIX))
        if value := values.get(name):
            is_date = parameter.kind == Kind.DATE
            intent.values[parameter.name] = value.partition("T")[0] if is_date else value
    return intent


def apply_rule(rule: Rule, text: str, context: Context) -> Intent | None:
    clause = Clause(text)
    values: Values = {}
    for name in rule.extract:
        values |= EXTRACTORS[name](clause, context)
    if rule.requires and rule.requires not in values:
        return None
    for pattern in rule.patterns:
        if match := pattern.fullmatch(clause.folded_text):
            values |= read_groups(match, clause, context)
            if rule.requires_match and not find_candidates(
                Kind.CONTACT, values["contactId"], context
            ):
                return None
            return build_intent(rule.type, values, context)
    return None


def remove_match(pattern: str, text: str) -> str:
    match = re.search(pattern, fold_characters(text))
    return text[: match.start()] + text[match.end() :] if match else text


def parse_clause(text: str, context: Context) -> Intent | None:
    data = context.language.data
    text = remove_match(rf"^[¿¡ ]*(?:{data['prefix']},? )*", text)
    bare_text = remove_match(rf"(?:,? {data['suffix']})?[.!? ]*$", text)
    for rule in context.language.rules:
        # A message keeps its final punctuation and its "thanks".
        if intent := apply_rule(rule, text if rule.type in MESSAGE_TYPES else bare_text, context):
            return intent
    return None


def can_follow(previous: Intent | None, intent: Intent | None) -> bool:
    if previous is None or intent is None or previous.type in MESSAGE_TYPES:
        return False
    return previous.type != "create_task" or intent.type in TYPES_AFTER_TASK


def parse_command(text: str, context: Context) -> list[Intent]:
    """Return one intent for each clause, or none if any clause matches no rule."""
    text = " ".join(unicodedata.normalize("NFC", text).split())
    conjunction = context.language.data["conjunction"]
    separators = list(re.finditer(rf"[,;]? {conjunction} |; ", fold_characters(text)))
    separators = separators[: 2 * MAX_ACTION_COUNT]
    segment_ends = [*(separator.start() for separator in separators[1:]), len(text)]
    intents: list[Intent] = []
    start = 0
    for separator, segment_end in zip(separators, segment_ends, strict=False):
        intent = parse_clause(text[start : separator.start()], context)
        if intent and can_follow(
            intent, parse_clause(text[separator.end() : segment_end], context)
        ):
            intents.append(intent)
            start = separator.end()
    last_intent = parse_clause(text[start:], context)
    return [*intents, last_intent] if last_intent and len(intents) < MAX_ACTION_COUNT else []
