from collections.abc import Callable, Collection, Iterable
from dataclasses import dataclass, replace
from typing import TYPE_CHECKING

from django.db import transaction
from django.utils.translation import gettext as _
from rest_framework.exceptions import PermissionDenied, ValidationError

from onefold.actions.parameters import VALUES_PREFIX, Parameter
from onefold.core.actors import TEAM_ROLES, Actor, Role
from onefold.core.models import TenantModel
from onefold.core.serializers import Row, Serializer

if TYPE_CHECKING:
    from django_stubs_ext import StrOrPromise


@dataclass(frozen=True)
class Action:
    """A write that the command bar and workflows share."""

    name: str
    label: "StrOrPromise"
    icon: str
    parameters: tuple[Parameter, ...]
    # Receives the validated values, and returns the record that it created or changed.
    perform: Callable[[Actor, Row], TenantModel | None]
    roles: frozenset[Role] = TEAM_ROLES
    # The resource's own serializer. It validates a create's params or an update's `values`.
    serializer_class: type[Serializer] | None = None
    is_destructive: bool = False

    @property
    def has_values(self) -> bool:
        return any(parameter.name.startswith(VALUES_PREFIX) for parameter in self.parameters)

    def is_allowed(self, actor: Actor) -> bool:
        return actor.role in self.roles or (actor.role is None and actor.source == "workflow")

    def check_permission(self, actor: Actor) -> None:
        if not self.is_allowed(actor):
            raise PermissionDenied(_("Your role does not allow this."))

    def build_serializer(self, actor: Actor, data: Row) -> Serializer:
        if self.serializer_class and not self.has_values:
            return self.serializer_class(data=data, context={"actor": actor})
        serializer = Serializer(data=data, context={"actor": actor})
        for parameter in self.parameters:
            if not parameter.name.startswith(VALUES_PREFIX):
                serializer.fields[parameter.name] = parameter.build_field(actor)
        if self.serializer_class:
            serializer.fields["values"] = self.build_values_field(data.get("values"))
        return serializer

    def build_values_field(self, values: object) -> Serializer:
        assert self.serializer_class is not None
        field = self.serializer_class()
        names = values.keys() - {"id"} if isinstance(values, dict) else set()
        for name in field.fields.keys() - names:
            del field.fields[name]
        if all(child.read_only for child in field.fields.values()):
            raise ValidationError(_("Choose at least one field to change."))
        return field

    def validate_params(
        self, actor: Actor, params: Row, deferred_names: Collection[str] = ()
    ) -> Row:
        """Return the values for perform(), without checking the parameters `deferred_names`."""
        data = {name: params[name] for name in params if params[name] not in (None, "")}
        data.pop("id", None)
        serializer = self.build_serializer(actor, data)
        for name in deferred_names:
            is_nested = name.startswith(VALUES_PREFIX)
            parent = serializer.fields.get("values") if is_nested else serializer
            if isinstance(parent, Serializer):
                parent.fields.pop(name.removeprefix(VALUES_PREFIX), None)
        serializer.is_valid(raise_exception=True)
        return dict(serializer.validated_data)

    def run(self, actor: Actor, params: Row) -> TenantModel | None:
        """Check the role and `params`, and write in one savepoint. Raises APIException."""
        self.check_permission(actor)
        with transaction.atomic():
            return self.perform(actor, self.validate_params(actor, params))


def nest_parameters(parameters: Iterable[Parameter]) -> tuple[Parameter, ...]:
    """Turn a create's parameters into the optional `values` of the matching update."""
    return tuple(
        replace(parameter, name=VALUES_PREFIX + parameter.name, required=False)
        for parameter in parameters
    )
