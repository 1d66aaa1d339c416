from onefold.tasks.models import Task

EXPORTED_MODELS = [Task]
CSV_FILES = {
    Task: {
        "ID": "id",
        "Title": "title",
        "Description": "description",
        "Due": "due_at",
        "Done": "done",
        "Contact": "contact__display_name",
        "Deal": "deal__title",
        "Assignee": "assignee__email",
        "Created": "created_at",
    }
}
