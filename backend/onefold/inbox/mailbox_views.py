"""The state of the organization's channels, and the mailbox's backfill and OAuth 2 sign-in."""

from urllib.parse import urlencode

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.utils.translation import gettext as _
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_safe
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from onefold.contacts.fields import EmailField
from onefold.core.actors import ADMIN_ROLES, TEAM_ROLES
from onefold.core.instants import InstantField
from onefold.core.serializers import Row, Serializer
from onefold.core.views import TenantView
from onefold.inbox.mail import connecting, polling
from onefold.providers import oauth
from onefold.providers.email import check_connection
from onefold.providers.errors import ProviderNotConfigured
from onefold.providers.models import ProviderKind
from onefold.providers.services import find_provider
from onefold.providers.status import record_success

MAX_BACKFILL_DAYS = 365


class MailboxSerializer(Serializer):
    email_address = serializers.CharField(help_text="Blank without an email provider.")
    sms_number = serializers.CharField(help_text="Blank without an SMS provider.")
    is_polled = serializers.BooleanField()
    is_backfilling = serializers.BooleanField()
    synced_at = InstantField(allow_null=True)
    error = serializers.CharField()
    oauth_server_names = serializers.ListField(child=serializers.CharField())


class MailboxBackfillSerializer(Serializer):
    day_count = serializers.IntegerField(min_value=1, max_value=MAX_BACKFILL_DAYS)


class MailboxAuthorizationSerializer(Serializer):
    server_name = serializers.CharField()
    address = EmailField(max_length=254)


class MailboxAuthorizationUrlSerializer(Serializer):
    url = serializers.URLField()


class MailboxConnectionSerializer(Serializer):
    state = serializers.CharField(max_length=2000)
    code = serializers.CharField(max_length=8000)


def describe_mailbox() -> Row:
    sync = polling.find_sync()
    email, sms = find_provider(ProviderKind.EMAIL), find_provider(ProviderKind.SMS)
    return {
        "emailAddress": email.from_address if email else "",
        "smsNumber": sms.from_address if sms else "",
        "isPolled": sync is not None,
        "isBackfilling": bool(sync and sync.backfill_from),
        "syncedAt": sync and sync.synced_at,
        "error": sync.error if sync else "",
        "oauthServerNames": [server.name for server in oauth.list_servers()],
    }


class MailboxView(TenantView):
    roles = TEAM_ROLES

    @extend_schema(responses=MailboxSerializer)
    def get(self, request: Request) -> Response:
        return Response(describe_mailbox())


class MailboxBackfillView(TenantView):
    roles = ADMIN_ROLES

    @extend_schema(request=MailboxBackfillSerializer, responses=MailboxSerializer)
    def post(self, request: Request) -> Response:
        """Also read the mail of the last dayCount days from before the mailbox was connected."""
        day_count = self.validate_body(MailboxBackfillSerializer)["day_count"]
        sync = polling.find_sync()
        if sync is None:
            raise ProviderNotConfigured(_("Add an IMAP server to the email provider in Settings."))
        polling.start_backfill(sync, day_count)
        return Response(describe_mailbox())


class MailboxAuthorizationView(TenantView):
    roles = ADMIN_ROLES
    has_atomic_writes = False

    @extend_schema(
        request=MailboxAuthorizationSerializer, responses=MailboxAuthorizationUrlSerializer
    )
    def post(self, request: Request) -> Response:
        """Return the URL at which to sign in to a mailbox by OAuth 2."""
        values = self.validate_body(MailboxAuthorizationSerializer)
        return Response({"url": connecting.start_authorization(self.actor, **values)})


class MailboxConnectionView(TenantView):
    roles = ADMIN_ROLES
    has_atomic_writes = False

    @extend_schema(request=MailboxConnectionSerializer, responses=MailboxSerializer)
    def post(self, request: Request) -> Response:
        """Redeem the code that the sign-in returned to the app, and test the mailbox."""
        values = self.validate_body(MailboxConnectionSerializer)
        provider = connecting.finish_authorization(self.actor, **values)
        check_connection(provider)
        record_success(provider)
        return Response(describe_mailbox())


@require_safe
@never_cache
def redirect_to_app(request: HttpRequest) -> HttpResponse:
    names = ("code", "state", "error")
    query = urlencode({name: request.GET[name] for name in names if name in request.GET})
    return HttpResponse(status=302, headers={"Location": f"{settings.APP_URL}mailbox?{query}"})
