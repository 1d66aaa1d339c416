from onefold.deals.models import Deal, Pipeline, Stage

EXPORTED_MODELS = [Pipeline, Stage, Deal]
CSV_FILES = {
    Deal: {
        "ID": "id",
        "Title": "title",
        "Contact": "contact__display_name",
        "Pipeline": "pipeline__name",
        "Stage": "stage__name",
        "Status": "status",
        "Value": "value",
        "Currency": "currency",
        "Close date": "close_date",
        "Owner": "owner__email",
        "Created": "created_at",
    }
}
