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
    count_name: str | None


home_sections: dict[str, HomeSection] = {}


def home_section(
    name: str, field: AnyField, roles: frozenset[Role], count_name: str | None = None
) -> Callable[[SectionReader], SectionReader]:
    """Add the key `name`, described by the nullable `field`. It is null for other roles.

    `count_name` is an earlier section that counts this one's rows. When it is 0, no query runs.
    """

    def register_section(read: SectionReader) -> SectionReader:
        home_sections[name] = HomeSection(field, roles, read, count_name)
        return read

    return register_section


def read_home(actor: Actor) -> dict[str, Any]:
    home: dict[str, Any] = {}
    for name, section in home_sections.items():
        if actor.role not in section.roles:
            home[name] = None
        elif section.count_name and home[section.count_name] == 0:
            home[name] = []
        else:
            home[name] = section.read(actor)
    return home
