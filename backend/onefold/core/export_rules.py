from onefold.core.models import Event, IdempotencyRecord, Organization, RateLimitCounter

EXPORTED_MODELS = [Organization, Event]
EXCLUDED_MODELS = {
    IdempotencyRecord: "copies of responses, for retries against this server",
    RateLimitCounter: "counts requests to this server",
}
EXCLUDED_FIELDS = {
    # The server that hosts an organization decides these, and derives requested_events.
    Organization: [
        "plan",
        "subscription_status",
        "hosting",
        "deletion_due_at",
        "requested_events",
        "awaits_activation",
        "storage_quota_gb",
    ],
    # A restored event must not run its subscribers a second time.
    Event: ["is_pending"],
}
