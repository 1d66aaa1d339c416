"""The deal side of an import: previews rows, and writes a batch of them."""

from collections.abc import Iterable, Sequence
from contextlib import suppress
from dataclasses import dataclass, field
from decimal import Decimal
from uuid import UUID

from django.core.exceptions import ValidationError
from rest_framework import exceptions

from onefold.contacts.locks import lock_batch_writes
from onefold.contacts.models import Contact
from onefold.contacts.services import insert_contacts
from onefold.core.bulk import copy_rows, update_rows
from onefold.core.money import round_money
from onefold.core.serializers import Row
from onefold.custom_fields.models import CUSTOM_PREFIX, ValueType
from onefold.custom_fields.values import apply_changes
from onefold.deals.bulk import insert_deals
from onefold.deals.models import Deal, DealStatus
from onefold.deals.services import update_deal
from onefold.imports.contacts.rows import get_first
from onefold.imports.deals import columns, options
from onefold.imports.deals.contacts import ContactResolver
from onefold.imports.deals.fields import DealField
from onefold.imports.deals.identity import RowKeys, compute_digests
from onefold.imports.deals.rows import DealRowParser
from onefold.imports.importer import Importer
from onefold.imports.models import DealImport, ImportedDeal
from onefold.imports.tables.table import SourceRow, Table
from onefold.imports.values.cell_errors import get_error_message


@dataclass
class ParsedRow:
    line: int
    key: str = ""
    external_id: str = ""
    values: Row = field(default_factory=dict)
    history: Row = field(default_factory=dict)
    custom_changes: Row = field(default_factory=dict)
    contact: Contact | None = None
    error: str = ""


def load_links(rows: Sequence[ParsedRow]) -> dict[str, ImportedDeal]:
    """Load the deal that each row already has. A deleted deal is imported again."""
    links = ImportedDeal.objects.filter(key__in=[row.key for row in rows])
    links.filter(deal__deleted_at__isnull=False).delete()
    links_by_key = {link.key: link for link in links}
    # Onefold's own export has the deals' ids.
    keys_by_id = {}
    for row in rows:
        with suppress(ValueError):
            keys_by_id[UUID(row.external_id)] = row.key
    for deal_id in Deal.objects.filter(id__in=keys_by_id).values_list("id", flat=True):
        key = keys_by_id[deal_id]
        links_by_key.setdefault(key, ImportedDeal(key=key, deal_id=deal_id))
    return links_by_key


def has_new_contact(digests: dict[str, str], link: ImportedDeal | None) -> bool:
    """A deal from Onefold's own export has no digests yet, and keeps its contact."""
    return link is None or (
        bool(link.digests) and digests.get("contact") != link.digests.get("contact")
    )


class DealImporter(Importer[DealImport]):
    field_names = DealField.values
    replaceable_fields = (DealField.COMPANY, DealField.LOST_REASON)
    scanned_types = {
        DealField.STAGE: ValueType.CHOICE,
        DealField.OWNER: ValueType.CHOICE,
        DealField.VALUE: ValueType.MONEY,
        DealField.CLOSE_DATE: ValueType.DATE,
        DealField.OUTCOME_DATE: ValueType.DATE,
        DealField.CREATED_DATE: ValueType.DATE,
    }
    is_known_column = staticmethod(columns.is_known_column)
    suggest_mapping = staticmethod(columns.suggest_mapping)
    apply_options = staticmethod(options.apply_options)

    def __init__(self, job: DealImport, table: Table) -> None:
        super().__init__(job, table)
        self.parser = DealRowParser(self.actor, job, table.columns, self.formats)
        self.keys = RowKeys()

    def parse_row(self, row: SourceRow) -> ParsedRow:
        line, source_cells = row
        try:
            texts = self.table.parse_row(source_cells)
            cells = self.parser.group_cells(texts)
            contact = self.parser.parse_contact(cells)
            values = self.parser.parse_values(cells, contact)
            external_id = get_first(cells, DealField.EXTERNAL_ID)
            key = self.keys.assign_key(external_id, values, contact)
            history = self.parser.parse_history(cells, values)
            currency = values.get("currency", self.actor.organization.currency)
            custom_changes = self.custom_parser.parse_changes(texts, currency)
        except (ValidationError, exceptions.ValidationError) as error:
            return ParsedRow(line, error=get_error_message(error))
        return ParsedRow(line, key, external_id, values, history, custom_changes, contact)

    def skip_rows(self, rows: Iterable[SourceRow]) -> None:
        # A row's key depends on the identical rows before it.
        for row in rows:
            self.parse_row(row)

    def build_deal(self, row: ParsedRow, contact: Contact | None) -> Deal:
        currency = row.values.get("currency", self.actor.organization.currency)
        stage = row.values.get("stage") or self.parser.first_stages[DealStatus.OPEN]
        defaults = {
            "value": round_money(Decimal(0), currency),
            "currency": currency,
            "stage": stage,
            "owner_id": self.actor.user_id,
        }
        return Deal(
            **(defaults | row.values | row.history),
            pipeline_id=stage.pipeline_id,
            status=stage.kind,
            contact_id=contact.id if contact else None,
            custom_values=apply_changes({}, row.custom_changes),
        )

    def preview_row(self, source_row: SourceRow) -> Row:
        row = self.parse_row(source_row)
        deal = None if row.error else self.build_deal(row, None)
        return {
            "line": row.line,
            "title": deal.title if deal else "",
            "contactName": row.contact.display_name if row.contact else "",
            "value": f"{deal.value:f}" if deal else "0",
            "currency": deal.currency if deal else self.actor.organization.currency,
            "stageName": deal.stage.name if deal else "",
            "status": deal.status if deal else DealStatus.OPEN,
            "closeDate": deal.close_date.isoformat() if deal and deal.close_date else None,
            "error": row.error,
        }

    def apply_row(
        self, row: ParsedRow, link: ImportedDeal, digests: dict[str, str], contact: Contact | None
    ) -> bool:
        """Apply only the cells that changed since the last import, so edits made here stay."""
        names = {name for name in digests if digests[name] != link.digests.get(name)}
        link.digests |= digests
        deal = Deal.including_deleted.select_for_update(no_key=True).get(id=link.deal_id)
        if "value" in names:
            # The deal's currency may have been edited since the last import.
            names.add("currency")
        values = {name: row.values[name] for name in names & row.values.keys()}
        status = values.get("stage", deal.stage).kind
        if status != DealStatus.LOST:
            values.pop("lost_reason", None)
        if status != deal.status and "stage_entered_at" in row.history:
            values["stage_entered_at"] = row.history["stage_entered_at"]
        if contact:
            values["contact"] = contact
        changes = row.custom_changes.items()
        custom_changes = {key: value for key, value in changes if CUSTOM_PREFIX + key in names}
        values["custom_values"] = apply_changes(deal.custom_values, custom_changes)
        previous_updated_at = deal.updated_at
        update_deal(self.actor, deal, values)
        return deal.updated_at != previous_updated_at

    def resolve_contacts(self, rows: Sequence[ParsedRow]) -> dict[str, Contact]:
        """Return each row's saved contact by its key, and set the error of an ambiguous row."""
        resolver = ContactResolver([row.contact for row in rows if row.contact])
        contacts = {}
        for row in rows:
            if row.contact:
                row.contact.owner_id = row.values.get("owner_id", self.actor.user_id)
                try:
                    contacts[row.key] = resolver.resolve_contact(row.contact)
                except ValidationError as error:
                    row.error = get_error_message(error)
        insert_contacts(self.actor, resolver.new_contacts)
        self.job.created_contact_count += len(resolver.new_contacts)
        return contacts

    def write_batch(self, rows: Sequence[ParsedRow]) -> None:
        self.custom_parser.remove_deleted_fields(row.custom_changes for row in rows)
        lock_batch_writes(self.actor)
        valid_rows = [row for row in rows if not row.error]
        links = load_links(valid_rows)
        digests = {
            row.key: compute_digests(row.values, row.custom_changes, row.contact)
            for row in valid_rows
        }
        contacts = self.resolve_contacts(
            [row for row in valid_rows if has_new_contact(digests[row.key], links.get(row.key))]
        )
        new_deals, new_links, changed_links = [], [], []
        for row in (row for row in valid_rows if not row.error):
            if (link := links.get(row.key)) is None:
                new_deals.append(deal := self.build_deal(row, contacts.get(row.key)))
                new_links.append(ImportedDeal(key=row.key, deal=deal, digests=digests[row.key]))
                continue
            self.job.updated_count += 1
            if digests[row.key].items() <= link.digests.items():
                self.job.unchanged_count += 1
            else:
                is_changed = self.apply_row(row, link, digests[row.key], contacts.get(row.key))
                self.job.unchanged_count += not is_changed
                changed_links.append(link)
        insert_deals(self.actor, new_deals)
        copy_rows(new_links)
        update_rows(changed_links)
        self.job.created_count += len(new_deals)
        self.count_errors(rows)
