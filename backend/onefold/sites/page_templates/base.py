from dataclasses import dataclass
from typing import TYPE_CHECKING, Any

from django.utils.text import format_lazy

from onefold.sites.models import Theme

if TYPE_CHECKING:
    from django_stubs_ext import StrOrPromise


@dataclass(frozen=True)
class PageTemplate:
    name: "StrOrPromise"
    summary: "StrOrPromise"
    theme: Theme
    color: str
    # The label of the long text field in the form that the template creates.
    question: "StrOrPromise"
    # Blocks as the API takes them. The first is a hero.
    blocks: list[dict[str, Any]]

    @property
    def headline(self) -> str:
        return str(self.blocks[0]["heading"])


def join_lines(*lines: "StrOrPromise") -> "StrOrPromise":
    return format_lazy("\n".join("{}" for _line in lines), *lines)
