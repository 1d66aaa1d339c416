"""Keeps each module's gettext catalogs in step with its source, without GNU gettext."""

from collections.abc import Iterator
from datetime import UTC, datetime
from io import BytesIO
from pathlib import Path
from typing import Any

from babel.messages import Catalog, mofile, pofile
from babel.messages.extract import DEFAULT_KEYWORDS, extract
from django.apps import apps
from django.conf import settings
from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.utils.translation import templatize, to_locale

KEYWORDS = {
    **DEFAULT_KEYWORDS,
    "gettext_lazy": None,
    "gettext_noop": None,
    "ngettext_lazy": (1, 2),
    "pgettext_lazy": DEFAULT_KEYWORDS["pgettext"],
}
# A fixed date keeps the generated files reproducible.
CATALOG_DATE = datetime(2027, 1, 1, tzinfo=UTC)

MessageKey = tuple[str | tuple[str, ...], str | None]


def extract_messages(module_directory: Path) -> Iterator[MessageKey]:
    for path in sorted(module_directory.rglob("*")):
        if path.suffix not in {".py", ".html", ".txt"} or {"tests", "migrations"} & set(path.parts):
            continue
        source = path.read_text()
        if path.suffix != ".py":
            # templatize() emits gettext calls with the template's indentation.
            source = "\n".join(line.strip() for line in templatize(source).splitlines())
        for _line, message, _comments, context in extract(
            "python", BytesIO(source.encode()), KEYWORDS
        ):
            yield message, context


def build_catalog(messages: list[MessageKey], po_path: Path, locale: str) -> Catalog:
    previous = pofile.read_po(BytesIO(po_path.read_bytes() if po_path.exists() else b""))
    catalog = Catalog(
        locale,
        header_comment="# Machine-made translations.",
        project="Onefold",
        creation_date=CATALOG_DATE,
        revision_date=CATALOG_DATE,
        fuzzy=False,
    )
    for message, context in messages:
        translated = previous.get(message, context)
        blank = ("",) * catalog.num_plurals if isinstance(message, tuple) else ""
        catalog.add(message, translated.string if translated else blank, context=context)
    return catalog


def list_problems(catalog: Catalog) -> Iterator[str]:
    for message in catalog:
        strings = message.string if isinstance(message.string, tuple | list) else [message.string]
        if not all(strings):
            yield f"no translation of {message.id!r}"
        elif message.id:
            yield from (f"{error} in {message.id!r}" for error in message.check(catalog))


def render_catalog(catalog: Catalog, po_path: Path) -> dict[Path, bytes]:
    po_file, mo_file = BytesIO(), BytesIO()
    pofile.write_po(po_file, catalog, width=0, no_location=True)
    mofile.write_mo(mo_file, catalog)
    return {po_path: po_file.getvalue(), po_path.with_suffix(".mo"): mo_file.getvalue()}


class Command(BaseCommand):
    help = "Update and compile the .po files, and list the messages that lack a translation."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--check", action="store_true", help="Report instead of writing.")
        parser.add_argument("--language", help="Update only this language, such as zh-hans.")

    def handle(self, *args: Any, **options: Any) -> None:
        languages = [code for code, _name in settings.LANGUAGES if code != settings.LANGUAGE_CODE]
        if options["language"]:
            languages = [options["language"]]
        problems: list[str] = []
        for app in apps.get_app_configs():
            if app.name in settings.ONEFOLD_MODULES:
                problems += self.update_module(Path(app.path), languages, options["check"])
        if problems:
            raise CommandError("\n".join(problems))

    def update_module(
        self, module_directory: Path, languages: list[str], is_check: bool
    ) -> Iterator[str]:
        messages = list(extract_messages(module_directory))
        for language in languages if messages else ():
            po_path = module_directory / f"locale/{to_locale(language)}/LC_MESSAGES/django.po"
            catalog = build_catalog(messages, po_path, to_locale(language))
            label = f"{module_directory.name} ({language})"
            yield from (f"{label}: {problem}" for problem in list_problems(catalog))
            for path, content in render_catalog(catalog, po_path).items():
                if not is_check:
                    path.parent.mkdir(parents=True, exist_ok=True)
                    path.write_bytes(content)
                elif not path.exists() or path.read_bytes() != content:
                    yield f"{label}: {path.name} is out of date; run npm run translations"
