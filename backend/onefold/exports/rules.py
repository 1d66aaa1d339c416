"""Collects every module's export_rules.py, which docs/export.md describes."""

from typing import Any

from django.db import models

from onefold.core.relations import AnyModel, import_submodules, list_tenant_models

Column = models.Field


def collect_rules(name: str) -> dict[AnyModel, Any]:
    """Merge the dictionary `name`, such as EXCLUDED_FIELDS, of every module."""
    return {
        model: rule
        for module in import_submodules("export_rules")
        for model, rule in getattr(module, name, {}).items()
    }


def list_exported_models() -> list[AnyModel]:
    """List the declared models, and the implicit tables of their many-to-many fields."""
    declared_models = {
        model
        for module in import_submodules("export_rules")
        for model in getattr(module, "EXPORTED_MODELS", [])
    }
    implicit_models = {
        model for model in list_tenant_models() if model._meta.auto_created in declared_models
    }
    return sorted(declared_models | implicit_models, key=lambda model: model._meta.label_lower)


def list_stored_columns(model: AnyModel) -> list[Column]:
    """List the columns that an INSERT supplies, leaving out those that PostgreSQL computes."""
    return [
        field
        for field in model._meta.concrete_fields
        if not isinstance(field, models.GeneratedField | models.AutoField)
    ]


def list_exported_columns(model: AnyModel) -> list[Column]:
    excluded_names = {"organization", *collect_rules("EXCLUDED_FIELDS").get(model, [])}
    return [field for field in list_stored_columns(model) if field.name not in excluded_names]
