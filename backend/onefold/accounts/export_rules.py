from onefold.accounts.models import ApiKey, MagicLink, Member, Session, User

EXPORTED_MODELS = [User, Member]
EXCLUDED_MODELS = {ApiKey: "a credential", MagicLink: "a credential", Session: "a credential"}
EXCLUDED_FIELDS = {
    User: ["password", "last_login", "google_subject", "last_organization", "deletion_due_at"]
}
