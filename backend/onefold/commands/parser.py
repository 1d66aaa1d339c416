"""The rule-based parser: splits a command into clauses and matches each against the rules."""

import re
import unicodedata
from copy import copy
from dataclasses import replace

from django.utils.text import capfirst

from onefold.actions.catalog import ACTIONS
from onefold.actions.parameters import VALUES_PREFIX, Kind
from onefold.commands.clause import Clause, Context, Intent
from onefold.commands.extractors import AMBIGUOUS_TIME_KEY, EXTRACTORS, Values
from onefold.commands.language import Language, Rule, find_choice, iterate_other_languages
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
# Their rules read statements such as "Kenji paid", and "Kenji paid?" must not write.
STATEMENT_TYPES = {"win_deal", "lose_deal", "record_payment", "complete_task"}
SEND_AND_DELETE_PREFIXES = ("send_", "delete_")
QUOTED_TEXT = re.compile('["“„«「『](.+)["”“»」』]')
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
        text = clause.get_text(*match.span(name)).strip()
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
            quoted = QUOTED_TEXT.fullmatch(text)
            values[name] = quoted[1].strip() if quoted else text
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
        if parameter.kind == Kind.DATE_TIME and AMBIGUOUS_TIME_KEY in values:
            intent.ambiguous_names.append(parameter.name)
        elif value := values.get(name):
            is_date = parameter.kind == Kind.DATE
            intent.values[parameter.name] = value.partition("T")[0] if is_date else value
    return intent


def extract_values(
    names: tuple[str, ...], clause: Clause, context: Context
) -> tuple[Clause, Values]:
    """Return what the extractors in `names` leave of `clause`, and the values that they read."""
    remainder = copy(clause)
    values: Values = {}
    for name in names:
        values |= EXTRACTORS[name](remainder, context)
    return remainder, values


def apply_rule(rule: Rule, clause: Clause, values: Values, context: Context) -> Intent | None:
    if rule.requires and rule.requires not in values:
        return None
    for pattern in rule.patterns:
        if match := pattern.fullmatch(clause.folded_text):
            values = values | read_groups(match, clause, context)
            if rule.requires_match and not find_candidates(
                Kind.CONTACT, values["contactId"], context
            ):
                return None
            return build_intent(rule.type, values, context)
    return None


def remove_match(pattern: str, clause: Clause) -> Clause:
    remainder = copy(clause)
    if match := re.search(pattern, clause.folded_text):
        remainder.remove_match(match)
    return remainder


def parse_clause(text: str, context: Context) -> Intent | None:
    language = context.language
    prefix, suffix = language.data["prefix"], language.data["suffix"]
    space = " " if language.has_spaces else " ?"
    whole_clause = Clause(text, language)
    is_request = re.match(rf"[¿¡ ]*{prefix}", whole_clause.folded_text)
    is_question = whole_clause.folded_text.endswith("?") and not is_request
    clause = remove_match(rf"^[¿¡ ]*(?:{prefix},?{space})*", whole_clause)
    bare_clause = remove_match(rf"(?:,?{space}{suffix})?[.!? ]*$", clause)
    extractions: dict[tuple[str, ...], tuple[Clause, Values]] = {}
    for rule in language.rules:
        if is_question and rule.type in STATEMENT_TYPES:
            continue
        if rule.extract not in extractions:
            extractions[rule.extract] = extract_values(rule.extract, bare_clause, context)
        remainder, values = extractions[rule.extract]
        # A message keeps its final punctuation and its "thanks".
        rule_clause = clause if rule.type in MESSAGE_TYPES else remainder
        if intent := apply_rule(rule, rule_clause, values, context):
            return intent
    return None


def can_follow(previous: Intent | None, intent: Intent | None) -> bool:
    if previous is None or intent is None or previous.type in MESSAGE_TYPES:
        return False
    return previous.type != "create_task" or intent.type in TYPES_AFTER_TASK


def parse_command(text: str, context: Context) -> list[Intent]:
    """Return one intent for each clause, or none if any clause matches no rule."""
    if not context.language.has_script(text):
        return []
    command = Clause(unicodedata.normalize("NFC", text), context.language)
    separators = list(re.finditer(context.language.data["separator"], command.folded_text))
    separators = separators[: 2 * MAX_ACTION_COUNT]
    segment_ends = [*(separator.start() for separator in separators[1:]), -1]
    intents: list[Intent] = []
    start = 0
    for separator, segment_end in zip(separators, segment_ends, strict=False):
        intent = parse_clause(command.get_text(start, separator.start()), context)
        if intent and can_follow(
            intent, parse_clause(command.get_text(separator.end(), segment_end), context)
        ):
            intents.append(intent)
            start = separator.end()
    last_intent = parse_clause(command.get_text(start), context)
    return [*intents, last_intent] if last_intent and len(intents) < MAX_ACTION_COUNT else []


def has_send_or_deletion(intents: list[Intent]) -> bool:
    return any(intent.type.startswith(SEND_AND_DELETE_PREFIXES) for intent in intents)


def count_value_characters(intents: list[Intent]) -> int:
    return sum(len(value) for intent in intents for value in intent.values.values())


def select_reading(text: str, context: Context) -> tuple[list[Intent], Context]:
    """Read `text` in `context.language`, or else in another. Return the context that read it.

    Languages share words: English "mail Dana later" is also a Dutch email that says "later". So
    another language's send or deletion needs one of its `explicit_verbs`, and is the last resort.
    """
    if intents := parse_command(text, context):
        return intents, context
    last_resorts = []
    for language in iterate_other_languages(context.language):
        other_context = replace(context, language=language)
        if not (intents := parse_command(text, other_context)):
            continue
        if not has_send_or_deletion(intents):
            return intents, other_context
        if Clause(text, language).find_matches(language.data["explicit_verbs"]):
            last_resorts.append((intents, other_context))
    # The language that recognizes the most keywords leaves the fewest characters in the values.
    return min(
        last_resorts, key=lambda each: count_value_characters(each[0]), default=([], context)
    )


def is_misread(intent: Intent, context: Context, language: Language) -> bool:
    """Whether the values of `intent` have words of `language` that contradict its action."""

    def has_word(key: str, text: str) -> bool:
        return bool(Clause(text, language).find_matches(language.data[key]))

    if intent.type == "create_meeting":
        return has_word("cancellation_words", intent.values["title"])
    # In "mark Roof as not won", the rules take "Roof as not" for the name of a deal.
    return intent.type in ACTIONS and any(
        has_word("refusal_words", name) and not find_candidates(parameter.kind, name, context)
        for parameter in ACTIONS[intent.type].parameters
        if parameter.is_record and (name := intent.values.get(parameter.name))
    )


def parse_in_any_language(text: str, context: Context) -> tuple[list[Intent], Context]:
    """Return the intents of `text`, or none, and the context of the language that read it."""
    intents, reading_context = select_reading(text, context)
    languages = (context.language, reading_context.language)
    if any(is_misread(intent, reading_context, each) for intent in intents for each in languages):
        return [], context
    return intents, reading_context
