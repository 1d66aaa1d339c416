"""Suggests a field for each column, from the headers of common exports in six languages."""

import re
from collections.abc import Sequence
from functools import lru_cache

from django.utils.text import camel_case_to_spaces

from onefold.core.text import fold_text
from onefold.imports.contacts.fields import ContactField as Field
from onefold.imports.contacts.fields import Mapping

# Words that say which email, phone or address a column holds, and not what it holds.
QUALIFIER = re.compile(
    r"\b(\d+|business|home|other|work|mailing|billing|shipping|personal|primary|secondary|main"
    r"|additional|alternate|alt|office|direct|del trabajo|particular|principal|geschaftlich"
    r"|privat|bureau|domicile|professionnel|comercial|residencial)\b"
)
PREFIX = re.compile(r"^(person|persona|personne|pessoa|contact|contacto|customer|client|lead) ")

# Each pattern matches a whole header without its case, accents, spaces, prefix and qualifiers.
HEADER_PATTERNS = {
    Field.FULL_NAME: "(full|display)?name|contact|nombrecompleto|nombreyapellidos|nomcomplet"
    "|nomecompleto",
    Field.FIRST_NAME: "first(name)?|givenname|forename|fname|nombres?|prenom|vorname|nome",
    Field.MIDDLE_NAME: "middlename|segundonombre|deuxiemeprenom|weiterevornamen",
    Field.LAST_NAME: "last(name)?|familyname|surname|lname|apellidos?|nom(defamille)?|nachname"
    "|sobrenome|cognome",
    Field.COMPANY: "(associated)?company(name)?|organi[sz]ation(name)?|account(name)?|employer"
    "|empresa|compania|organizacion|societe|entreprise|firma|unternehmen|azienda",
    Field.JOB_TITLE: "(job|organi[sz]ation)?title|position|cargo|puesto|fonction|poste",
    Field.EMAIL: "e?mails?(address(es)?|value|adresse)?|(direccionde)?correo(electronico)?"
    "|courriel|adresse(email|demessagerie)|enderecodeemail",
    Field.EMAIL_DISPLAY_NAME: "emaildisplayname",
    Field.PHONE: "(mobile|cell|car|company|sms)?(tele)?phones?(number|no|value)?|mobile(number)?"
    "|cell|tel|whatsapp|(numerode)?telefon[oe]?(movil|mobile|nummer|celular)?|movil|celular"
    "|telephone(mobile|portable)|portable|mobiltelefon|handy",
    Field.WEBSITE: "web(site|page|seite)?(value|url)?|url|homepage|(sitio|pagina|site)web",
    Field.ADDRESS: "(postal|full)?address(formatted)?|direccion|adresse|endereco|indirizzo",
    Field.STREET: "(address)?(street(address)?|pobox|extendedaddress)|addressline|calle|rue"
    "|strasse|rua",
    Field.CITY: "(address)?city|town|ciudad|ville|stadt|ort|cidade|citta",
    Field.REGION: "(address)?(state|region|province)(region|province)?|provincia|bundesland",
    Field.POSTAL_CODE: "(address)?(zip)?(post(al)?|zip)code|zip|codigopostal|codepostal|plz"
    "|postleitzahl|cep",
    Field.COUNTRY: "(address)?country(region)?|pais(oregion)?|pays|land|paese",
    Field.TAGS: "tags?|labels?|groups?(membership)?|categor(y|ies|ias?)|etiquetas?|kategorien",
    Field.NOTE: "notes?|comments?|description|notas?|comentarios?|notizen|remarques",
    Field.SOURCE: "(original)?source|origen|fuente",
    Field.EMAIL_SUBSCRIBED: "(email)?(subscribed|optin|consent)|(email)?(marketing|subscription)"
    "status|accepts(email)?marketing",
    Field.EMAIL_UNSUBSCRIBED: "(email)?(unsubscribed|optout|optedout)(fromallemail|ofemail)?"
    "|donot(email|contact)|unsubtime|cleantime|emailhardbouncereason",
    Field.SMS_SUBSCRIBED: "sms(subscribed|optin|consent|(marketing|subscription)status)"
    "|acceptssmsmarketing",
    Field.SMS_UNSUBSCRIBED: "sms(unsubscribed|optout)|donot(text|sms)",
}
HEADER = re.compile("|".join(f"(?P<{field}>{words})" for field, words in HEADER_PATTERNS.items()))
# Headers whose qualifier is part of their meaning.
EXACT_HEADERS = {
    "additional name": Field.MIDDLE_NAME,
    "business name": Field.COMPANY,
    "mobile": Field.PHONE,
    "work": Field.PHONE,
    "home": Field.PHONE,
}
EMAIL_CELL = re.compile(r"[^@\s]+@[^@\s]+\.\w+")
PHONE_CELL = re.compile(r"\+[\d ().-]{8,}|\(?\d{3}[). -]+\d{3}[. -]\d{4}")


@lru_cache(maxsize=4096)
def get_header_words(column: str) -> str:
    words = fold_text(column if column.isupper() else camel_case_to_spaces(column))
    return PREFIX.sub("", " ".join(re.findall(r"[^\W\d_]+|\d+", words)))


def get_qualifiers(column: str) -> list[str]:
    return QUALIFIER.findall(get_header_words(column))


def find_field(column: str) -> str | None:
    words = get_header_words(column)
    if words in EXACT_HEADERS:
        return EXACT_HEADERS[words].value
    match = HEADER.fullmatch(QUALIFIER.sub("", words).replace(" ", ""))
    return match.lastgroup if match else None


def is_known_column(column: str) -> bool:
    return find_field(column) is not None


def suggest_mapping(columns: Sequence[str], sample_rows: Sequence[Sequence[str]]) -> Mapping:
    mapping: Mapping = {column: find_field(column) for column in columns}
    fields = list(mapping.values())
    for column in columns:
        words = get_header_words(column)
        # Beside a job title, Outlook's "Title" is the honorific.
        is_honorific = words == "title" and fields.count(Field.JOB_TITLE) > 1
        # Mailchimp's REGION is where a subscriber opened an email.
        if is_honorific or (column == "REGION" and "MEMBER_RATING" in columns):
            mapping[column] = None
        elif words == "name" and (Field.FIRST_NAME in fields) != (Field.LAST_NAME in fields):
            mapping[column] = Field.LAST_NAME if Field.FIRST_NAME in fields else Field.FIRST_NAME
    for field, pattern in ((Field.EMAIL, EMAIL_CELL), (Field.PHONE, PHONE_CELL)):
        for index, column in enumerate(columns):
            cells = [row[index] for row in sample_rows if row[index]]
            is_free = field not in mapping.values() and mapping[column] is None
            is_member_column = re.search("owner|assign|created|manager", column, re.IGNORECASE)
            if is_free and not is_member_column and cells and all(map(pattern.fullmatch, cells)):
                mapping[column] = field
    return mapping
