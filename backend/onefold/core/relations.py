"""Enumerates modules, models and foreign keys, for work that spans every module."""

from collections.abc import Callable
from importlib import import_module
from importlib.util import find_spec
from types import ModuleType
from typing import Any

from django.apps import apps
from django.conf import settings
from django.db import models

from onefold.core.models import TenantModel
from onefold.core.tenancy import get_active_organization_id

AnyModel = type[models.Model]
ForeignKey = models.ForeignKey


def import_submodules(name: str) -> list[ModuleType]:
    """Import the file `name` of every module that has one."""
    paths = [f"{module}.{name}" for module in settings.ONEFOLD_MODULES]
    return [import_module(path) for path in paths if find_spec(path)]


def list_hooks(submodule_name: str, function_name: str) -> list[Callable[..., Any]]:
    """List the function `function_name` of every module whose file `submodule_name` defines it."""
    modules = import_submodules(submodule_name)
    return [getattr(each, function_name) for each in modules if hasattr(each, function_name)]


def list_foreign_keys(model: AnyModel) -> list[ForeignKey]:
    return [field for field in model._meta.concrete_fields if isinstance(field, models.ForeignKey)]


def get_organization_path(model: AnyModel) -> str | None:
    """Return the lookup from `model` to its organization, or None for a global model."""
    if issubclass(model, TenantModel):
        return "organization"
    # The implicit table of a many-to-many field belongs to the model that declares the field.
    if model._meta.auto_created and issubclass(model._meta.auto_created, TenantModel):  # type: ignore[arg-type]
        return f"{list_foreign_keys(model)[0].name}__organization"
    return None


def list_tenant_models() -> list[AnyModel]:
    return [
        model
        for model in apps.get_models(include_auto_created=True)
        if get_organization_path(model) and not model._meta.proxy
    ]


def list_references(target: AnyModel) -> list[ForeignKey]:
    """List the foreign keys from tenant models to `target`."""
    return [
        field
        for model in list_tenant_models()
        for field in list_foreign_keys(model)
        if field.related_model is target
    ]


def list_organization_rows(model: AnyModel) -> models.QuerySet[Any]:
    """List every row of the active organization, including those that a manager hides."""
    return model._base_manager.filter(
        **{str(get_organization_path(model)): get_active_organization_id()}
    )
