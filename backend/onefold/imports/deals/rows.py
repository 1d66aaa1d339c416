"""Turns the cells of a row into a deal's values and its unsaved contact, by a mapping."""

import re
from collections import defaultdict
from collections.abc import Sequence
from datetime import date, datetime, time
from uuid import UUID

from django.core.exceptions import ValidationError
from django.utils import timezone
from django.utils.translation import gettext as _

from onefold.contacts.models import Contact
from onefold.contacts.normalization import remove_duplicates
from onefold.contacts.services import build_contact
from onefold.core.actors import Actor
from onefold.core.money import round_money
from onefold.core.serializers import Row
from onefold.deals.models import MAX_LOST_REASON_LENGTH, DealStatus, Stage
from onefold.imports.contacts import cells as parsers
from onefold.imports.contacts.rows import Cells, check_limits, get_first
from onefold.imports.deals.columns import get_header_unit
from onefold.imports.deals.fields import DealField as Field
from onefold.imports.deals.options import (
    MAX_LISTED_VALUE_COUNT,
    MAX_LISTED_VALUE_LENGTH,
    list_staff,
)
from onefold.imports.deals.stages import find_status
from onefold.imports.models import DealImport
from onefold.imports.values.amounts import parse_money
from onefold.imports.values.cell_errors import attribute_errors_to
from onefold.imports.values.currencies import list_currencies, parse_currency
from onefold.imports.values.custom_cells import get_cell_line
from onefold.imports.values.dates import parse_date
from onefold.imports.values.formats import Formats

MAX_TITLE_LENGTH = 200
TOTAL_LABEL = re.compile(
    r"(grand |sub-?)?totals?( general)?:?|sum|summe|gesamt|totale", re.IGNORECASE
)
# HubSpot writes "Ana Ruiz (ana@example.com)", and separates several with semicolons.
EMAIL_IN_NAME = re.compile(r"[<(]?[^\s<>()]+@[^\s<>()]+[>)]?")


def check_length(text: str, max_length: int) -> str:
    if len(text) > max_length:
        raise ValidationError(_("Use at most %d characters.") % max_length)
    return text


class DealRowParser:
    def __init__(
        self, actor: Actor, job: DealImport, columns: Sequence[str], formats: Formats
    ) -> None:
        self.actor = actor
        self.formats = formats
        self.fields = {
            index: field
            for index, column in enumerate(columns)
            if (field := job.mapping.get(column))
        }
        self.columns_by_field = {
            field: columns[index] for index, field in reversed(self.fields.items())
        }
        stages = list(job.pipeline.stages.all()) if job.pipeline else []
        self.first_stages = {stage.kind: stage for stage in reversed(stages)}
        stages_by_id = {str(stage.id): stage for stage in stages}
        self.stages_by_value = {each["value"]: stages_by_id.get(each["id"]) for each in job.stages}
        staff_ids = {str(user.id) for user in list_staff()}
        self.owner_ids = {
            each["value"]: UUID(each["id"]) for each in job.owners if each["id"] in staff_ids
        }
        unit = get_header_unit(self.columns_by_field.get(Field.VALUE, ""))
        self.header_currency = unit if list_currencies(unit) else ""

    def group_cells(self, row: Sequence[str]) -> Cells:
        cells: Cells = defaultdict(list)
        for index, field in self.fields.items():
            if text := get_cell_line(row[index]):
                cells[field].append(text)
        return cells

    def parse_contact(self, cells: Cells) -> Contact | None:
        name = get_first(cells, Field.CONTACT_NAME).partition(";")[0]
        first_name, last_name = parsers.parse_full_name(EMAIL_IN_NAME.sub("", name).strip())
        if Field.CONTACT_FIRST_NAME in cells or Field.CONTACT_LAST_NAME in cells:
            first_name = get_first(cells, Field.CONTACT_FIRST_NAME)
            last_name = get_first(cells, Field.CONTACT_LAST_NAME)
        emails, phones = [], []
        for text in (*cells.get(Field.CONTACT_EMAIL, ()), *EMAIL_IN_NAME.findall(name)):
            emails += parsers.parse_emails(text)
        for text in cells.get(Field.CONTACT_PHONE, ()):
            phones += parsers.parse_phones(text, self.actor.organization.country)
        values = {
            "first_name": first_name,
            "last_name": last_name,
            "company": get_first(cells, Field.COMPANY).partition(";")[0],
            "additional_emails": remove_duplicates(emails),
            "additional_phones": remove_duplicates(phones),
            "tags": [],
        }
        check_limits(values)
        is_empty = not any(values.values())
        return None if is_empty else build_contact(self.actor, {**values, "source": "import"})

    def parse_money(self, cells: Cells) -> Row:
        currency = self.actor.organization.currency
        if stated_currency := get_first(cells, Field.CURRENCY) or self.header_currency:
            currency = parse_currency(stated_currency, currency)
        if not (text := get_first(cells, Field.VALUE)):
            return {"currency": currency} if Field.CURRENCY in cells else {}
        with attribute_errors_to(self.columns_by_field[Field.VALUE]):
            amount, amount_currency = parse_money(text, self.formats, currency)
            if amount < 0:
                raise ValidationError(_("A deal’s value cannot be negative."))
            if Field.CURRENCY in cells and amount_currency != currency:
                message = _("“%(amount)s” does not match the row’s currency, %(currency)s.")
                raise ValidationError(message % {"amount": text, "currency": currency})
        return {"value": round_money(amount, amount_currency), "currency": amount_currency}

    def parse_stage(self, cells: Cells) -> Stage | None:
        """A won or lost status overrides the stage. An unassigned stage gives None."""
        if not self.first_stages:
            raise ValidationError(_("The pipeline has been deleted."))
        stage_text = get_first(cells, Field.STAGE)[:MAX_LISTED_VALUE_LENGTH]
        if stage_text and stage_text not in self.stages_by_value:
            raise ValidationError(_("The file has more than %d stages.") % MAX_LISTED_VALUE_COUNT)
        stage, status_text = self.stages_by_value.get(stage_text), get_first(cells, Field.STATUS)
        status = find_status(status_text)
        if status_text and status is None:
            raise ValidationError(
                _("The status “%s” is not open, won or lost.") % status_text[:100]
            )
        return self.first_stages[status] if status and status != DealStatus.OPEN else stage

    def parse_date(self, cells: Cells, field: str) -> date | None:
        if not (text := get_first(cells, field)):
            return None
        with attribute_errors_to(self.columns_by_field[field]):
            return parse_date(text, self.formats)

    def get_past_instant(self, day: date | None) -> datetime | None:
        """Use noon, which falls on `day` in nearby time zones too."""
        if day is None:
            return None
        return min(datetime.combine(day, time(12), self.actor.organization.tzinfo), timezone.now())

    def parse_values(self, cells: Cells, contact: Contact | None) -> Row:
        """Return the attributes that the row states. A blank cell adds none."""
        title = get_first(cells, Field.TITLE) or (contact.display_name if contact else "")
        if not title:
            raise ValidationError(_("This row has neither a title nor a contact."))
        if TOTAL_LABEL.fullmatch(title) and not (contact or Field.STAGE in cells):
            raise ValidationError(_("This row is a total, not a deal."))
        with attribute_errors_to(self.columns_by_field.get(Field.TITLE, "")):
            check_length(title, MAX_TITLE_LENGTH)
        stage = self.parse_stage(cells)
        values = {
            "title": title,
            **self.parse_money(cells),
            "stage": stage,
            "close_date": self.parse_date(cells, Field.CLOSE_DATE),
            "owner_id": self.owner_ids.get(get_first(cells, Field.OWNER)[:MAX_LISTED_VALUE_LENGTH]),
        }
        if stage and stage.kind == DealStatus.LOST and Field.LOST_REASON in cells:
            with attribute_errors_to(self.columns_by_field[Field.LOST_REASON]):
                reason = get_first(cells, Field.LOST_REASON)
                values["lost_reason"] = check_length(reason, MAX_LOST_REASON_LENGTH)
        return {name: value for name, value in values.items() if value is not None}

    def parse_history(self, cells: Cells, values: Row) -> Row:
        """Return a new deal's timestamps, so that reports count an old win in its own period."""
        created_at = self.get_past_instant(self.parse_date(cells, Field.CREATED_DATE))
        closed_at = None
        if "stage" in values and values["stage"].kind != DealStatus.OPEN:
            outcome_date = self.parse_date(cells, Field.OUTCOME_DATE) or values.get("close_date")
            closed_at = self.get_past_instant(outcome_date) or created_at
        instants = [instant for instant in (created_at, closed_at) if instant]
        history = {"created_at": min(instants, default=None), "stage_entered_at": closed_at}
        return {name: instant for name, instant in history.items() if instant}
