from onefold.files.models import DeletedObject, StoredFile

EXPORTED_MODELS = [StoredFile]
EXCLUDED_MODELS = {DeletedObject: "lists bytes that are about to be removed"}
# services.write_content() sets the location when an archive is restored.
EXCLUDED_FIELDS = {StoredFile: ["bucket", "key", "reference_check_at", "is_export"]}
