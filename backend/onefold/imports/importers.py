from typing import Any

from onefold.custom_fields.models import RecordType
from onefold.imports.contacts.batches import ContactImporter
from onefold.imports.deals.batches import DealImporter
from onefold.imports.importer import Importer
from onefold.imports.models import ContactImport, DealImport, Import

IMPORT_MODELS: dict[str, type[Import]] = {
    RecordType.CONTACT: ContactImport,
    RecordType.DEAL: DealImport,
}
IMPORTERS: dict[str, type[Importer[Any]]] = {
    RecordType.CONTACT: ContactImporter,
    RecordType.DEAL: DealImporter,
}
