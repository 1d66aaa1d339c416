"""Requests that name a merged contact, such as edits that were queued before the merge."""

from typing import Any
from uuid import UUID

from django.http import Http404
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.exceptions import NotFound
from rest_framework.generics import get_object_or_404
from rest_framework.request import Request
from rest_framework.response import Response

from onefold.contacts.models import Contact, ContactAlias
from onefold.contacts.normalization import remove_duplicates
from onefold.core.conflicts import find_conflicts, normalize_value
from onefold.core.errors import EditConflict
from onefold.core.serializers import Row
from onefold.core.viewsets import RestorableViewSet

# Each main address with the list of further ones: (API name, attribute) pairs.
ADDRESS_FIELDS = [
    (("email", "email"), ("additionalEmails", "additional_emails")),
    (("phone", "phone"), ("additionalPhones", "additional_phones")),
]
SET_FIELD_NAMES = {"tags", "email", "additionalEmails", "phone", "additionalPhones"}


def apply_difference(current: list[str], base: list[Any], edited: list[str]) -> list[str]:
    """Apply to `current` the change from `base` to `edited`. A new entry takes a removed index."""
    additions = [entry for entry in edited if entry and entry not in base]
    entries = []
    for entry in current:
        if entry not in base or entry in edited:
            entries.append(entry)
        elif additions:
            entries.append(additions.pop(0))
    return remove_duplicates([*entries, *additions])


def rebase_values(survivor: Contact, values: Row, base_values: Row) -> Row:
    """Adapt an edit of a merged contact, so that it removes nothing of `survivor`'s own."""

    def get_base_list(name: str) -> list[Any]:
        value = base_values.get(name)
        return value if isinstance(value, list) else [value]

    rebased = {name: value for name, value in values.items() if name != "id"}
    if "tags" in values:
        rebased["tags"] = apply_difference(survivor.tags, get_base_list("tags"), values["tags"])
    for (main_name, main), (list_name, additional) in ADDRESS_FIELDS:
        addresses = apply_difference(
            [getattr(survivor, main), *getattr(survivor, additional)],
            [*get_base_list(main_name), *get_base_list(list_name)],
            [values.get(main, ""), *values.get(additional, [])],
        )
        rebased[main], *rebased[additional] = addresses or [""]
    # The survivor's opt-out can be its own, which the sender has not seen.
    for name in ("email_subscribed", "sms_subscribed"):
        rebased[name] = getattr(survivor, name) and values.get(name, True)
    return rebased


# DELETE has no override: it answers 404 for an alias, and the survivor stays.
class AliasingViewSet(RestorableViewSet[Contact]):
    def get_survivor_id(self, pk: UUID) -> UUID:
        survivor_id: UUID = get_object_or_404(ContactAlias.objects, id=pk).contact_id
        return survivor_id

    def retrieve(self, request: Request, pk: Any, **kwargs: Any) -> Response:
        try:
            return super().retrieve(request, pk)
        except NotFound:
            return super().retrieve(request, self.get_survivor_id(pk))

    def partial_update(self, request: Request, pk: Any, **kwargs: Any) -> Response:
        try:
            return super().partial_update(request, pk)
        except Http404:
            self.kwargs["pk"] = self.get_survivor_id(pk)
            return self.update_survivor(request, self.get_locked_object())

    def update_survivor(self, request: Request, survivor: Contact) -> Response:
        serializer = self.get_serializer(survivor, data=request.data, partial=True)
        serializer.is_valid(raise_exception=True)
        conflicts = find_conflicts(serializer, self.read_row(survivor.id))
        conflicts = {name: conflicts[name] for name in conflicts.keys() - SET_FIELD_NAMES}
        if conflicts:
            raise EditConflict(conflicts)
        fields = serializer.fields  # type: ignore[attr-defined]
        body = serializer.initial_data
        base_values = {
            name: normalize_value(fields[name], value)
            for name, value in (body.get("baseValues") or {}).items()
            if name in SET_FIELD_NAMES and name in body
        }
        values = rebase_values(survivor, serializer.validated_data, base_values)
        self.update_record(survivor, values)
        return Response(self.read_row(survivor.id))

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def restore(self, request: Request, pk: Any) -> Response:
        try:
            response: Response = super().restore(request, pk)
            return response
        except Http404:
            return Response(self.read_row(self.get_survivor_id(pk)))
