from collections.abc import Callable
from functools import lru_cache
from typing import Any

from django.utils import translation
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from onefold.contacts.normalization import normalize_email, normalize_phone, remove_duplicates
from onefold.contacts.scoring import SCORE_RULES
from onefold.core.serializers import ConvertedField, TextField


class EmailField(TextField):
    def to_internal_value(self, data: Any) -> str:
        return normalize_email(super().to_internal_value(data))


class PhoneField(TextField):
    """Reads a national number as one of the organization's country."""

    def to_internal_value(self, data: Any) -> str:
        country = self.context["actor"].organization.country
        return normalize_phone(super().to_internal_value(data), country)


class UniqueListField(serializers.ListField):
    def to_internal_value(self, data: Any) -> list[str]:
        return remove_duplicates(super().to_internal_value(data))


@lru_cache(maxsize=1024)
def translate_reasons(reasons: tuple[str, ...], language: str | None) -> list[str]:
    """Translate rule codes. `language` is the active one, and only keys the cache."""
    return [
        translation.gettext(SCORE_RULES[reason][1]) if reason in SCORE_RULES else reason
        for reason in reasons
    ]


@extend_schema_field(serializers.ListField(child=serializers.CharField()))
class ScoreReasonsField(ConvertedField):
    def get_converter(self) -> Callable[[list[str]], list[str]]:
        language = translation.get_language()
        return lambda reasons: translate_reasons(tuple(reasons), language)


@extend_schema_field(serializers.ListField(child=serializers.IntegerField(allow_null=True)))
class ScorePointsField(ConvertedField):
    """The points of each entry of scoreReasons, or null for a reason that is not a rule."""

    def to_representation(self, value: list[str]) -> list[int | None]:
        return [SCORE_RULES[reason][0] if reason in SCORE_RULES else None for reason in value]
