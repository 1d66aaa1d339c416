"""Click-to-call through the SMS provider, and the log of calls."""

from django.db import transaction
from django.db.models import QuerySet
from django.utils.text import Truncator
from django.utils.translation import gettext as _
from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema
from rest_framework import serializers, status
from rest_framework.request import Request
from rest_framework.response import Response

from onefold.contacts.fields import PhoneField
from onefold.contacts.models import Contact
from onefold.contacts.services import record_activity
from onefold.core.actors import TEAM_ROLES, Actor
from onefold.core.events import record_event
from onefold.core.models import Event
from onefold.core.search import SearchFilter
from onefold.core.serializers import (
    RECORD_FIELDS,
    ColumnSerializer,
    RecordSerializer,
    RelatedIdField,
    Row,
    Serializer,
)
from onefold.core.views import TenantView
from onefold.core.viewsets import RecordViewSet
from onefold.inbox.consent import E164_NUMBER
from onefold.inbox.models import Call
from onefold.inbox.threads import EXCERPT_LENGTH
from onefold.providers import sms
from onefold.providers.models import ProviderKind
from onefold.providers.services import get_provider


def describe_call(call: Call) -> Row:
    return {
        "outcome": call.outcome,
        "durationMinutes": call.duration_minutes,
        "excerpt": Truncator(call.notes).chars(EXCERPT_LENGTH),
    }


def list_timeline_entries(call: Call) -> QuerySet[Event]:
    return Event.objects.filter(contact_id=call.contact_id, record_id=call.id)


@transaction.atomic(savepoint=False)
def log_call(actor: Actor, values: Row) -> Call:
    call = Call.objects.create(author_id=actor.user_id, **values)
    record_event(actor, "logged", call, call.contact_id, **describe_call(call))
    record_activity(call.contact_id)
    return call


class CallSerializer(RecordSerializer, ColumnSerializer[Call]):
    contact_id = RelatedIdField(source="contact", queryset=Contact.objects)
    author_id = serializers.UUIDField(read_only=True, allow_null=True)
    duration_minutes = serializers.IntegerField(
        min_value=0, max_value=24 * 60, allow_null=True, required=False
    )

    class Meta:
        model = Call
        fields = (*RECORD_FIELDS, "contact_id", "author_id", "outcome", "duration_minutes", "notes")


class CallFilters(filters.FilterSet):
    search = SearchFilter("notes")
    contactId = filters.UUIDFilter("contact_id")


class CallViewSet(RecordViewSet[Call]):
    roles = TEAM_ROLES
    queryset = Call.objects.none()
    serializer_class = CallSerializer
    filterset_class = CallFilters

    def get_queryset(self) -> QuerySet[Call]:
        return Call.objects.filter(contact__deleted_at=None)

    def create_record(self, values: Row) -> Call:
        return log_call(self.actor, values)

    def update_record(self, record: Call, values: Row) -> None:
        super().update_record(record, {name: values[name] for name in values.keys() - {"contact"}})
        list_timeline_entries(record).update(data=describe_call(record))

    def delete_record(self, record: Call) -> None:
        list_timeline_entries(record).update(contact=None, data={})
        super().delete_record(record)


class DialSerializer(Serializer):
    contact_id = RelatedIdField(source="contact", queryset=Contact.objects)
    member_phone = PhoneField(max_length=60, help_text="The caller's own phone, which rings first.")

    def validate(self, values: Row) -> Row:
        numbers = {"memberPhone": values["member_phone"], "contactId": values["contact"].phone}
        for name, number in numbers.items():
            if not E164_NUMBER.fullmatch(number):
                message = _("Use a full phone number, with its area code.")
                raise serializers.ValidationError({name: message})
        return values


class DialView(TenantView):
    roles = TEAM_ROLES
    has_atomic_writes = False

    @extend_schema(request=DialSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Ring the caller's phone, and connect it to the contact from the business number."""
        values = self.validate_body(DialSerializer)
        provider = get_provider(ProviderKind.SMS)
        sms.start_call(provider, values["member_phone"], values["contact"].phone)
        return Response(status=status.HTTP_204_NO_CONTENT)
