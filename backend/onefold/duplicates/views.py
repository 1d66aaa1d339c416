from collections.abc import Iterable
from contextlib import suppress
from itertools import islice
from uuid import UUID

from django.core.exceptions import ValidationError as DjangoValidationError
from django.db.models import QuerySet
from django.utils.translation import gettext as _
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.exceptions import NotFound, ValidationError
from rest_framework.generics import get_object_or_404
from rest_framework.request import Request
from rest_framework.response import Response

from onefold.contacts.models import Contact
from onefold.contacts.normalization import normalize_phone
from onefold.contacts.serializers import ContactSerializer
from onefold.core.actors import TEAM_ROLES
from onefold.core.realtime import publish_change
from onefold.core.serializers import Row
from onefold.core.views import TenantView
from onefold.duplicates import detection, serializers
from onefold.duplicates.merging import merge_contacts
from onefold.duplicates.models import DistinctPair
from onefold.duplicates.preview import build_preview
from onefold.duplicates.values import read_choosable_values


class TeamView(TenantView):
    roles = TEAM_ROLES

    def read_contacts(self, ids: Iterable[UUID]) -> dict[UUID, Row]:
        contacts = Contact.including_deleted.filter(id__in=ids)
        rows = ContactSerializer.read_rows(contacts, self.get_serializer_context())
        return {row["id"]: row for row in rows}


def load_pair(
    contacts: QuerySet[Contact], target_id: UUID, source_id: UUID
) -> tuple[Contact, Contact]:
    """Load in id order, so that two requests for one pair cannot deadlock on row locks."""
    pair = {each.id: each for each in contacts.filter(id__in=[target_id, source_id]).order_by("id")}
    if target_id not in pair:
        raise NotFound
    if source_id == target_id:
        raise ValidationError({"sourceId": _("Choose two different contacts.")})
    if source_id not in pair:
        raise ValidationError({"sourceId": _("This contact was deleted or already merged.")})
    return pair[target_id], pair[source_id]


class MatchView(TeamView):
    @extend_schema(
        parameters=[serializers.MatchQuerySerializer],
        responses=serializers.ContactMatchListSerializer,
    )
    def get(self, request: Request) -> Response:
        """List up to 3 contacts that a new contact with these values would duplicate."""
        draft = Contact(**self.validate_query(serializers.MatchQuerySerializer))
        typed_phone, draft.phone, draft.email = draft.phone, "", draft.email.lower()
        # The user can still be typing.
        with suppress(DjangoValidationError):
            draft.phone = normalize_phone(typed_phone, self.actor.organization.country)
        reasons = dict(detection.find_matches(draft))
        rows = self.read_contacts(reasons)
        results = [{"reason": reasons[id], "contact": rows[id]} for id in reasons if id in rows]
        return Response({"results": results})


class PairListView(TeamView):
    @extend_schema(
        parameters=[serializers.PairQuerySerializer],
        responses=serializers.DuplicatePairPageSerializer,
    )
    def get(self, request: Request) -> Response:
        """List the pairs of contacts that share an email, then a phone, then a full name."""
        query = self.validate_query(serializers.PairQuerySerializer)
        limit = query["limit"]
        pairs = list(islice(detection.iterate_pairs(query.get("cursor", "")), limit + 1))
        rows = self.read_contacts({id for pair in pairs for id in (pair.older_id, pair.newer_id)})
        results = [
            {
                "id": pair.cursor,
                "reason": pair.reason,
                "contact": rows[pair.older_id],
                "otherContact": rows[pair.newer_id],
            }
            for pair in pairs[:limit]
            if pair.older_id in rows and pair.newer_id in rows
        ]
        next_cursor = pairs[limit - 1].cursor if len(pairs) > limit else None
        return Response({"results": results, "nextCursor": next_cursor})


class DistinctPairView(TeamView):
    @extend_schema(request=None, responses={204: None})
    def put(self, request: Request, id: UUID, other_id: UUID) -> Response:
        """Mark two contacts as different people, which removes them from the review list."""
        get_object_or_404(Contact.objects, id=other_id)
        contact, other_contact = load_pair(Contact.objects.all(), id, other_id)
        if not detection.list_distinct_pairs(id, other_id).exists():
            DistinctPair.objects.create(contact=contact, other_contact=other_contact)
        publish_change(DistinctPair.resource_name)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, id: UUID, other_id: UUID) -> Response:
        """Return two contacts to the review list."""
        get_object_or_404(Contact.objects, id=id)
        detection.list_distinct_pairs(id, other_id).delete()
        publish_change(DistinctPair.resource_name)
        return Response(status=status.HTTP_204_NO_CONTENT)


class MergePreviewView(TeamView):
    @extend_schema(
        parameters=[serializers.MergeSourceSerializer], responses=serializers.MergePreviewSerializer
    )
    def get(self, request: Request, id: UUID) -> Response:
        """Describe what merging the source into this contact would do."""
        get_object_or_404(Contact.objects, id=id)
        source_id = self.validate_query(serializers.MergeSourceSerializer)["source_id"]
        preview = build_preview(*load_pair(Contact.objects.all(), id, source_id))
        rows = self.read_contacts([id, source_id])
        contacts = {"targetContact": rows[id], "sourceContact": rows[source_id]}
        return Response({**serializers.MergeOutcomeSerializer(preview).data, **contacts})


class MergeView(TeamView):
    @extend_schema(request=serializers.MergeSerializer, responses=ContactSerializer)
    def post(self, request: Request, id: UUID) -> Response:
        """Move the source's records and values to this contact. This cannot be undone."""
        get_object_or_404(Contact.objects, id=id)
        values = self.validate_body(serializers.MergeSerializer)
        if Contact.find_current_id(values["source_id"]) != id:
            target, source = load_pair(Contact.objects.select_for_update(), id, values["source_id"])
            source_fields = values.get("source_fields", [])
            if unknown_names := sorted(set(source_fields) - read_choosable_values(source).keys()):
                message = _("The other contact has no value for “%s”.") % unknown_names[0]
                raise ValidationError({"sourceFields": message})
            merge_contacts(self.actor, target, source, source_fields)
        return Response(self.read_contacts([id])[id])
