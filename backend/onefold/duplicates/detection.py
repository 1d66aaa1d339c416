"""Finds contacts that are probably one person. Pairs are computed on request, never stored."""

from collections.abc import Iterator
from dataclasses import dataclass
from itertools import combinations
from typing import Any
from uuid import UUID

from django.contrib.postgres.aggregates import ArrayAgg
from django.db.models import Count, F, Func, Q, QuerySet, TextChoices, TextField

from onefold.contacts.matching import get_name_key, is_different_person
from onefold.contacts.models import Contact
from onefold.contacts.normalization import get_phone_key
from onefold.core.text import fold_text
from onefold.duplicates.models import DistinctPair

# The most contacts of one email, phone or name that are paired, which keeps the pair count linear.
MAX_GROUP_SIZE = 6
MAX_MATCH_COUNT = 3
BATCH_SIZE = 200
COMPARED_COLUMNS = (
    *("first_name", "last_name", "company", "created_at"),
    *("email", "additional_emails", "phone", "additional_phones"),
)

IdPair = tuple[UUID, UUID]


class MatchReason(TextChoices):
    """From the strongest evidence to the weakest."""

    EMAIL = "email"
    PHONE = "phone"
    NAME = "name"


@dataclass(frozen=True)
class Pair:
    # The position in the review list, which sorts as text.
    cursor: str
    reason: MatchReason
    older_id: UUID
    newer_id: UUID


def get_match_reason(first: Contact, second: Contact) -> MatchReason | None:
    if set(first.emails) & set(second.emails):
        return MatchReason.EMAIL
    shares_phone = set(map(get_phone_key, first.phones)) & set(map(get_phone_key, second.phones))
    if shares_phone and not is_different_person(first, second):
        return MatchReason.PHONE
    has_full_name = first.first_name and first.last_name
    companies = {fold_text(first.company), fold_text(second.company)} - {""}
    if has_full_name and get_name_key(first) == get_name_key(second) and len(companies) < 2:
        return MatchReason.NAME
    return None


def find_matches(draft: Contact) -> list[tuple[UUID, MatchReason]]:
    """List the contacts that the unsaved `draft` would duplicate, strongest reason first."""
    draft.update_derived_columns()
    conditions = [Q(match_keys__contains=[key]) for key in draft.match_keys]
    if draft.first_name and draft.last_name:
        conditions.append(Q(sort_name=draft.sort_name))
    # One query for each condition keeps PostgreSQL on that condition's index.
    contacts = Contact.objects.only(*COMPARED_COLUMNS)
    reasons = {
        contact.id: reason
        for condition in conditions
        for contact in contacts.filter(condition)
        if (reason := get_match_reason(draft, contact))
    }
    matches = sorted(reasons.items(), key=lambda match: (MatchReason.values.index(match[1]), match))
    return matches[:MAX_MATCH_COUNT]


def list_groups(key: Any) -> QuerySet[Any, Any]:
    groups = Contact.objects.values(key=key).annotate(size=Count("*"), ids=ArrayAgg("id"))
    return groups.filter(size__gt=1)


def iterate_groups() -> Iterator[tuple[MatchReason, list[list[UUID]]]]:
    """Yield each reason with the ids that share a value. A query runs only when it is reached."""
    match_key = Func("match_keys", function="unnest", output_field=TextField())
    address_groups = list(list_groups(match_key))
    yield MatchReason.EMAIL, [group["ids"] for group in address_groups if "@" in group["key"]]
    yield MatchReason.PHONE, [group["ids"] for group in address_groups if "@" not in group["key"]]
    # A more common name is no evidence.
    name_groups = list_groups(F("sort_name"))
    yield MatchReason.NAME, [group["ids"] for group in name_groups.filter(size__lte=MAX_GROUP_SIZE)]


def list_distinct_pairs(first_id: UUID, second_id: UUID) -> QuerySet[DistinctPair]:
    ids = [first_id, second_id]
    return DistinctPair.objects.filter(contact__in=ids, other_contact__in=ids)


def iterate_pairs(after_cursor: str = "") -> Iterator[Pair]:
    """Yield each pair once, under its strongest reason, except those marked as distinct."""
    distinct_pairs = set(
        map(frozenset, DistinctPair.objects.values_list("contact", "other_contact"))
    )
    for rank, (reason, groups) in enumerate(iterate_groups()):
        candidates: dict[str, IdPair] = {
            f"{rank}{first_id.hex}{second_id.hex}": (first_id, second_id)
            for ids in groups
            for first_id, second_id in combinations(sorted(set(ids))[:MAX_GROUP_SIZE], 2)
            if frozenset((first_id, second_id)) not in distinct_pairs
        }
        cursors = sorted(cursor for cursor in candidates if cursor > after_cursor)
        for start in range(0, len(cursors), BATCH_SIZE):
            batch = cursors[start : start + BATCH_SIZE]
            ids = {contact_id for cursor in batch for contact_id in candidates[cursor]}
            contacts = Contact.objects.only(*COMPARED_COLUMNS).in_bulk(ids)
            for cursor in batch:
                # A contact that was deleted since the grouping is missing.
                pair = [contacts[each] for each in candidates[cursor] if each in contacts]
                pair.sort(key=lambda contact: contact.created_at)
                if len(pair) == 2 and get_match_reason(*pair) == reason:
                    yield Pair(cursor, reason, pair[0].id, pair[1].id)
