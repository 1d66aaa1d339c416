from onefold.providers.models import AiSettings, AiUsage, Bucket, MailboxGrant, Provider

EXPORTED_MODELS = [AiSettings, AiUsage]
EXCLUDED_MODELS = {
    Provider: "holds keys, which an admin enters again after a restore",
    Bucket: "holds a key, and the archive has the files themselves",
    MailboxGrant: "holds tokens, which an admin grants again after a restore",
}
