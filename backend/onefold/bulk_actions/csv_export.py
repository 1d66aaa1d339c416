from django.db.models import Func
from django.http import FileResponse

from onefold.bulk_actions.models import BulkAction
from onefold.contacts.export_rules import CSV_FILES
from onefold.contacts.models import Contact
from onefold.core.csv_files import build_csv_response

CHUNK_SIZE = 5000


def build_contacts_csv(action: BulkAction) -> FileResponse:
    """Write the columns of the organization export's contact list, for the contacts of `action`."""
    lookups_by_heading = CSV_FILES[Contact]
    contact_ids = BulkAction.objects.filter(id=action.id).values(
        contact_id=Func("contact_ids", function="unnest")
    )
    contacts = Contact.objects.filter(id__in=contact_ids).order_by("sort_name", "id")
    rows = contacts.values_list(*lookups_by_heading.values()).iterator(CHUNK_SIZE)
    return build_csv_response("contacts.csv", list(lookups_by_heading), rows)
