"""Base API views: public, signed-in, and scoped to an organization."""

from collections.abc import Callable
from contextlib import ExitStack
from functools import partial
from typing import Any
from zoneinfo import ZoneInfo

from django.db import transaction
from django.http import HttpRequest, HttpResponseBase
from django.utils import timezone, translation
from django.utils.translation import gettext as _
from rest_framework.exceptions import PermissionDenied, ValidationError
from rest_framework.permissions import SAFE_METHODS
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from onefold.core.actors import Actor, Credentials, Role, activate_actor
from onefold.core.errors import LengthRequired, SubscriptionInactive, TwoStepSetupRequired
from onefold.core.idempotency import run_once
from onefold.core.regions import get_time_zone_names
from onefold.core.serializers import Serializer
from onefold.core.tenancy import organization_scope


class BaseView(APIView):
    @property
    def default_response_headers(self) -> dict[str, str]:
        return {**super().default_response_headers, "Cache-Control": "no-store"}

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        super().initial(request, *args, **kwargs)
        if "\0" in request.path or "%00" in request.META.get("QUERY_STRING", ""):
            names = [name for name, value in request.query_params.items() if "\0" in value]
            message = _("Text cannot contain a null character.")
            raise ValidationError({names[0]: message} if names and names[0].isalpha() else message)

    def get_serializer_context(self) -> dict[str, Any]:
        return {"request": self.request, "view": self}

    def validate_body(self, serializer_class: type[Serializer]) -> dict[str, Any]:
        return self.validate_data(serializer_class, self.request.data)

    def validate_query(self, serializer_class: type[Serializer]) -> dict[str, Any]:
        return self.validate_data(serializer_class, self.request.query_params)

    def validate_data(self, serializer_class: type[Serializer], data: Any) -> dict[str, Any]:
        serializer = serializer_class(data=data, context=self.get_serializer_context())
        serializer.is_valid(raise_exception=True)
        return dict(serializer.validated_data)


class PublicView(BaseView):
    """Needs no session."""

    authentication_classes = ()
    permission_classes = ()


class UserView(BaseView):
    """Needs a session but no organization."""

    @property
    def credentials(self) -> Credentials:
        credentials: Credentials = self.request.auth  # type: ignore[assignment]
        return credentials

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        super().initial(request, *args, **kwargs)
        if "Accept-Language" not in request.headers:
            translation.activate(self.credentials.language)


class TenantView(UserView):
    """Runs in the scope of the X-Organization-Id organization, for the roles that it names."""

    roles: frozenset[Role] = frozenset()
    # The roles that may use unsafe methods, where they are fewer than `roles`.
    write_roles: frozenset[Role] | None = None
    requires_active_subscription = True
    # False runs a write outside a transaction and stores no response for its Idempotency-Key.
    # Use it for a view that calls a provider or whose response holds a secret.
    has_atomic_writes = True

    actor: Actor

    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        with ExitStack() as self.request_context:
            return super().dispatch(request, *args, **kwargs)

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        super().initial(request, *args, **kwargs)
        is_write = request.method not in SAFE_METHODS
        if is_write and "HTTP_TRANSFER_ENCODING" in request.META:
            # DRF reads a chunked body as empty, so an edit would succeed and change nothing.
            raise LengthRequired
        self.actor = self.authorize_actor(is_write)
        self.request_context.enter_context(organization_scope(self.actor.organization.id))
        self.request_context.enter_context(activate_actor(self.actor))
        self.request_context.enter_context(timezone.override(self.get_time_zone()))
        method = str(request.method).lower()
        if is_write and self.has_atomic_writes and hasattr(self, method):
            setattr(self, method, partial(self.run_write, getattr(self, method)))

    def authorize_actor(self, is_write: bool) -> Actor:
        actors = self.credentials.actors
        roles = self.write_roles if is_write and self.write_roles is not None else self.roles
        actor = next((actor for actor in actors if actor.role in roles), None)
        if actor is None:
            if self.credentials.needs_two_step:
                raise TwoStepSetupRequired
            if actors:
                raise PermissionDenied(_("Your role does not allow this."))
            if "X-Organization-Id" not in self.request.headers:
                raise ValidationError(_("Send the X-Organization-Id header."))
            raise PermissionDenied(_("You are not a member of this organisation."), "not_a_member")
        if is_write and self.requires_active_subscription and not actor.organization.is_active:
            raise SubscriptionInactive
        return actor

    def get_time_zone(self) -> ZoneInfo:
        name = self.request.headers.get("X-Time-Zone")
        if not name:
            return self.actor.organization.tzinfo
        if name not in get_time_zone_names():
            raise ValidationError(_("X-Time-Zone must be a name such as America/New_York."))
        return ZoneInfo(name)

    def run_write(
        self, handler: Callable[..., Response], request: Request, *args: Any, **kwargs: Any
    ) -> Response:
        write = partial(handler, request, *args, **kwargs)
        key = request.headers.get("Idempotency-Key")
        with transaction.atomic():
            return run_once(request, self.credentials.user_id, key, write) if key else write()

    def get_serializer_context(self) -> dict[str, Any]:
        # The OpenAPI generator builds serializers without running initial().
        return {**super().get_serializer_context(), "actor": getattr(self, "actor", None)}
