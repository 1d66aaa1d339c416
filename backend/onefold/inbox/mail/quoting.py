"""Separates what the sender wrote from the earlier messages that a reply quotes."""

import re

# Starts a quotation whose lines have no ">" prefix, as Outlook writes it.
HEADER_BLOCK = re.compile(
    r"^(?:-{2,} ?(?:Original Message|Mensaje original|Ursprüngliche Nachricht|Message d'origine)"
    r"|(?:_{10,}\n)?\*?(?:From|De|Von|Da|Van) ?:.*\n"
    r"\*?(?:Sent|Date|Enviado(?: el)?|Fecha|Gesendet|Envoyé|Inviato|Verzonden) ?:)",
    re.MULTILINE | re.IGNORECASE,
)
HTML_QUOTATION = re.compile(
    r"<(?:div|blockquote)\b[^<>]{0,200}"
    r"(?:gmail_quote|yahoo_quoted|moz-cite-prefix|divRplyFwdMsg|type=[\"']?cite)",
    re.IGNORECASE,
)


def find_attribution(lines: list[str], quote_index: int) -> int:
    """Return the index of the "On …, Ana wrote:" line above `quote_index`, if there is one."""
    index = quote_index - 1
    while index >= 0 and not lines[index].strip():
        index -= 1
    if index < 0 or not lines[index].rstrip().endswith((":", "：")):
        return quote_index
    # Gmail wraps a long attribution onto a second line. Only the first line holds the date.
    is_wrapped = index > 0 and not re.search(r"\d{4}|\d:\d", lines[index])
    return index - 1 if is_wrapped and re.search(r"\d:\d\d", lines[index - 1]) else index


def find_trailing_quotation(text: str) -> int:
    """Return the offset of the ">" lines that end `text`. Answers between quotes stay visible."""
    lines = text.split("\n")
    end_index = lines.index("-- ") if "-- " in lines else len(lines)
    if any(line.startswith(">") for line in lines[end_index:]):
        end_index = len(lines)
    quote_index = None
    for index in reversed(range(end_index)):
        if lines[index].startswith(">"):
            quote_index = index
        elif lines[index].strip():
            break
    if quote_index is None:
        return len(text)
    return sum(len(line) + 1 for line in lines[: find_attribution(lines, quote_index)])


def split_text(text: str) -> tuple[str, str]:
    """Return the new text and the quoted text. A message that only quotes is not split."""
    header_block = HEADER_BLOCK.search(text)
    offset = min(find_trailing_quotation(text), header_block.start() if header_block else len(text))
    new_text = text[:offset].strip()
    return (new_text, text[offset:].strip()) if new_text else (text.strip(), "")


def split_html(html: str) -> tuple[str, str]:
    quotation = HTML_QUOTATION.search(html)
    return (html[: quotation.start()], html[quotation.start() :]) if quotation else (html, "")
