from onefold.contacts.models import Contact, ContactAlias, Note, OptOut, SavedFilter, Tag

EXPORTED_MODELS = [Contact, ContactAlias, Note, OptOut, SavedFilter, Tag]
CSV_FILES = {
    Contact: {
        "ID": "id",
        "First name": "first_name",
        "Last name": "last_name",
        "Email": "email",
        "Phone": "phone",
        "Other emails": "additional_emails",
        "Other phones": "additional_phones",
        "Company": "company",
        "Job title": "job_title",
        "Address": "address",
        "Website": "website",
        "Tags": "tags",
        "Source": "source",
        "Score": "score",
        "Owner": "owner__email",
        "Email subscribed": "email_subscribed",
        "SMS subscribed": "sms_subscribed",
        "Created": "created_at",
    },
    Note: {
        "ID": "id",
        "Contact": "contact__display_name",
        "Note": "body",
        "Author": "author__email",
        "Created": "created_at",
    },
}
