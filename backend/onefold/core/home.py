"""The sections of GET /home. A module declares its own in its home_sections.py."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

from onefold.core.actors import Actor, Role
from onefold.core.serializers import AnyField

SectionReader = Callable[[Actor], Any]


@dataclass(frozen=True)
class HomeSection:
    field: AnyField
    roles: frozenset[Role]
    read: SectionReader


home_sections: dict[str, HomeSection] = {}


def home_section(
    name: str, field: AnyField, roles: frozenset[Role]
) -> Callable[[SectionReader], SectionReader]:
    """Add the key `name`, described by the nullable `field`. It is null for other roles."""

    def register_section(read: SectionReader) -> SectionReader:
        home_sections[name] = HomeSection(field, roles, read)
        return read

    return register_section
