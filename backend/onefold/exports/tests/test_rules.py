"""Tests that enumerate every model, so that a new module cannot be left out of an export."""

from django.apps import apps
from django.db.models import CharField, TextField

from onefold.accounts.models import User
from onefold.core.encryption import EncryptedField
from onefold.core.models import Organization
from onefold.core.relations import get_organization_path, list_foreign_keys
from onefold.exports import rules

EXPORTED_MODELS = rules.list_exported_models()
TENANT_MODELS = [model for model in EXPORTED_MODELS if model not in {Organization, User}]


def test_every_model_is_exported_or_excluded_with_a_reason():
    excluded = {model for model, reason in rules.collect_rules("EXCLUDED_MODELS").items() if reason}
    assert [
        model
        for model in apps.get_models()
        if model.__module__.startswith("onefold.")
        and (model in EXPORTED_MODELS) == (model in excluded)
    ] == []


def test_every_exported_row_belongs_to_one_organization():
    assert [model for model in TENANT_MODELS if not get_organization_path(model)] == []


def test_exported_foreign_keys_refer_to_exported_models():
    assert [
        str(field)
        for model in EXPORTED_MODELS
        for field in list_foreign_keys(model)
        if field in rules.list_exported_columns(model)
        and field.related_model not in EXPORTED_MODELS
    ] == []


def test_excluded_columns_can_be_restored_from_a_default():
    assert [
        str(field)
        for model in TENANT_MODELS
        for field in set(rules.list_stored_columns(model)) - set(rules.list_exported_columns(model))
        if not (field.null or field.has_default())
        and (field.unique or not isinstance(field, CharField | TextField))
    ] == []


def test_no_encrypted_column_is_exported():
    assert [
        str(field)
        for model in EXPORTED_MODELS
        for field in rules.list_exported_columns(model)
        if isinstance(field, EncryptedField)
    ] == []
