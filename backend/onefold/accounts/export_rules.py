from onefold.accounts.models import (
    ApiKey,
    Authenticator,
    MagicLink,
    Member,
    SecurityNotice,
    Session,
    User,
)

EXPORTED_MODELS = [User, Member]
EXCLUDED_MODELS = {
    ApiKey: "a credential",
    Authenticator: "a credential",
    MagicLink: "a credential",
    SecurityNotice: "an email that this server has yet to send",
    Session: "a credential",
}
EXCLUDED_FIELDS = {
    User: [
        "password",
        "last_login",
        "google_subject",
        "has_two_step",
        "known_device_digests",
        "last_organization",
        "deletion_due_at",
    ]
}
