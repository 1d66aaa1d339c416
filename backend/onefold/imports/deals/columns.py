"""Suggests a field for each column, from the headers of common CRM exports."""

import re
from collections.abc import Sequence

from onefold.core.text import fold_text
from onefold.imports.contacts import columns as contact_columns
from onefold.imports.contacts.fields import ContactField, Mapping
from onefold.imports.deals.fields import DealField as Field
from onefold.imports.deals.stages import find_status

DEAL_WORD = "(deal|opportunity|(dela)?oportunidad|(del)?negocio|(dela)?(affaire|transaction))"
# Each pattern matches a whole header without its case, accents, punctuation and DEAL_WORD.
HEADER_PATTERNS = {
    Field.EXTERNAL_ID: "(record)?id|idderegistro",
    Field.TITLE: "|title|name|project|job|titulo|nombre|titre|nom|titel|nome|titolo",
    Field.VALUE: "(lead)?value|amount|price|total|valor|importe|monto|montant|valeur|wert|betrag",
    Field.CURRENCY: "currency(ofvalue|code)?|(value|amount)currency|moneda|divisa|devise|wahrung",
    Field.STAGE: "(pipeline|sales)?stage(name)?|etapa|fase|etape|phase",
    Field.STATUS: "status|estado|statut|stato",
    Field.CLOSE_DATE: "(expected|estimated)?clos(e|ing)(date)?|fecha(prevista)?decierre(prevista)?"
    "|datedecloture|abschlussdatum",
    Field.OUTCOME_DATE: "(won|lost)(time|date)|closed(on|date|at)",
    Field.CREATED_DATE: "created?(date|on|at|time)?|datecreated|addtime|fechadecreacion",
    Field.LOST_REASON: "(closed)?(lost|loss)reason(name)?|motivodeperdida",
    Field.OWNER: "owner(name|email)?|assigned(to)?|salesperson|(sales)?rep|propietario|responsable",
    Field.CONTACT_NAME: "(associated|primary)?contacts?(person|name)?|(person|client|customer)"
    "(name)?|contacto|personadecontacto|cliente|kontakt|kunde",
    Field.COMPANY: "(associated)?compan(y|ies)(name)?(primary)?",
}
HEADER = re.compile(
    "|".join(
        f"(?P<{field}>{DEAL_WORD}*({words}){DEAL_WORD}?)"
        for field, words in HEADER_PATTERNS.items()
    )
)
FIELDS_BY_CONTACT_FIELD: dict[str | None, Field] = {
    ContactField.FULL_NAME: Field.CONTACT_NAME,
    ContactField.FIRST_NAME: Field.CONTACT_FIRST_NAME,
    ContactField.LAST_NAME: Field.CONTACT_LAST_NAME,
    ContactField.EMAIL: Field.CONTACT_EMAIL,
    ContactField.PHONE: Field.CONTACT_PHONE,
    ContactField.COMPANY: Field.COMPANY,
}
REPEATABLE_FIELDS = {Field.CONTACT_EMAIL, Field.CONTACT_PHONE, Field.OUTCOME_DATE}
# The unit of "Amount (EUR)" or "Value in USD".
UNIT = re.compile(r"\(([^()]+)\)$|\bin ([A-Z]{3})$")


def get_header_unit(column: str) -> str:
    return next(filter(None, match.groups())) if (match := UNIT.search(column)) else ""


def find_field(column: str) -> str | None:
    name = "".join(filter(str.isalnum, fold_text(UNIT.sub("", column))))
    if name and (match := HEADER.fullmatch(name)):
        return match.lastgroup
    contact_field = contact_columns.find_field(re.sub(r"(?i)^deal\W+", "", column))
    field = FIELDS_BY_CONTACT_FIELD.get(contact_field)
    return field.value if field else None


def is_known_column(column: str) -> bool:
    return find_field(column) is not None


def is_bare_name(column: str) -> bool:
    return fold_text(column) in ("name", "nombre", "nom", "nome")


def suggest_mapping(columns: Sequence[str], sample_rows: Sequence[Sequence[str]]) -> Mapping:
    fields = {column: find_field(column) for column in columns}
    found_fields = list(fields.values())
    mapping: Mapping = {}
    for index, (column, field) in enumerate(fields.items()):
        cells = [row[index] for row in sample_rows if row[index]]
        if is_bare_name(column) and found_fields.count(Field.TITLE) > 1:
            field = Field.CONTACT_NAME.value
        elif field == Field.STATUS and Field.STAGE not in found_fields:
            # A spreadsheet's "Status" often holds the stages.
            field = field if all(map(find_status, cells)) else Field.STAGE.value
        is_taken = field in mapping.values() and field not in REPEATABLE_FIELDS
        mapping[column] = None if is_taken else field
    return mapping
