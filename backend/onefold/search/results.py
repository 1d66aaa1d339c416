"""Runs every source of global search in one SQL statement, and groups the rows."""

from datetime import datetime
from functools import lru_cache
from typing import Any, NamedTuple
from uuid import UUID

from django.db.models import ExpressionWrapper, F, QuerySet, TextField, Value

from onefold.core.actors import Actor
from onefold.core.serializers import Row
from onefold.core.statements import Statement
from onefold.core.text import fold_text
from onefold.search.snippets import build_snippet
from onefold.search.sources import SOURCES, Matches
from onefold.search.terms import QueryShape, parse_query

MAX_COMPANY_COUNT = 3


class Hit(NamedTuple):
    type: str
    resource: str
    id: UUID
    record_id: UUID
    time: datetime
    title: str | None
    subtitle: str | None
    text: str | None


def select_hits(type_name: str, matches: Matches, row_count: int) -> QuerySet[Any, Any]:
    texts = (matches.title, matches.subtitle, matches.text)
    return matches.rows.values_list(
        Value(type_name),
        Value(matches.resource or matches.rows.model.resource_name),
        F("id"),
        F(matches.record_id),
        F(matches.time),
        *(
            ExpressionWrapper(F(text) if isinstance(text, str) else text, TextField())
            for text in texts
        ),
    )[:row_count]


@lru_cache(maxsize=256)
def compile_statement(
    actor: Actor, shape: QueryShape, type_names: tuple[str, ...], row_count: int
) -> Statement[Any]:
    """Building and compiling the querysets takes twice as long as PostgreSQL takes to run them."""
    first_select, *other_selects = (
        select_hits(type_name, matches, row_count)
        for type_name in type_names
        for matches in SOURCES[type_name].match(actor, shape)
    )
    return Statement(first_select.union(*other_selects, all=True))


def read_hits(actor: Actor, query: str, type_names: list[str], row_count: int) -> list[Hit]:
    allowed_names = tuple(name for name in type_names if actor.role in SOURCES[name].roles)
    if not allowed_names:
        return []
    shape, values = parse_query(query)
    statement = compile_statement(actor, shape, allowed_names, row_count)
    return [Hit(*row) for row in statement.fetch_rows(**values)]


def describe_hit(hit: Hit, terms: list[str]) -> Row:
    return {
        "id": hit.id,
        "resource": hit.resource,
        "recordId": hit.record_id,
        "title": hit.title or "",
        "subtitle": "" if hit.subtitle == hit.title else hit.subtitle or "",
        "snippet": build_snippet(hit.text or "", terms),
        "time": hit.time,
    }


def sort_hits(hits: list[Hit], folded_query: str) -> list[Hit]:
    """Order contacts by name, those that start with the query first, and others newest first."""
    if hits[0].type != "contacts":
        return sorted(hits, key=lambda hit: hit.time, reverse=True)
    names = {hit.id: fold_text(hit.title or "") for hit in hits}
    return sorted(hits, key=lambda hit: (not names[hit.id].startswith(folded_query), names[hit.id]))


def list_companies(hits: list[Hit], terms: list[str]) -> list[str]:
    """List the companies of the contacts in `hits` whose own name matches."""
    names = {
        fold_text(hit.subtitle): hit.subtitle
        for hit in hits
        if hit.type == "contacts" and hit.subtitle
    }
    matches = [name for key, name in sorted(names.items()) if all(term in key for term in terms)]
    return matches[:MAX_COMPANY_COUNT]


def search_records(actor: Actor, query: str, type_names: list[str], limit: int) -> Row:
    folded_query = fold_text(query)
    terms = folded_query.split()
    hits = read_hits(actor, query, type_names, limit + 1) if terms else []
    groups = []
    for type_name in SOURCES:
        # Two selects of one type can return the same row.
        if unique_hits := list({hit.id: hit for hit in hits if hit.type == type_name}.values()):
            shown_hits = sort_hits(unique_hits, folded_query)[:limit]
            results = [describe_hit(hit, terms) for hit in shown_hits]
            has_more = len(unique_hits) > limit
            groups.append({"type": type_name, "results": results, "hasMore": has_more})
    return {"companies": list_companies(hits, terms), "groups": groups}
