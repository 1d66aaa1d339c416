"""The `webhook` trigger: another tool starts a run by posting a JSON object."""

from datetime import timedelta
from hashlib import sha256
from uuid import UUID, uuid4

from django.db import transaction
from django.utils.translation import gettext as _
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import ValidationError
from rest_framework.request import Request
from rest_framework.response import Response

from onefold.contacts.serializers import ContactSerializer
from onefold.contacts.visitors import upsert_visitor_contact
from onefold.core.actors import Actor
from onefold.core.errors import Conflict, SubscriptionInactive
from onefold.core.events import attribute_events_to
from onefold.core.public_records import open_public_record
from onefold.core.rate_limits import enforce_rate_limit
from onefold.core.serializers import Row
from onefold.core.views import PublicView
from onefold.workflows.models import Workflow, WorkflowRun
from onefold.workflows.runs import build_run, convert_to_data, queue_runs
from onefold.workflows.serializers import WorkflowHookReceiptSerializer

MAX_REQUESTS_PER_MINUTE = 600
CONTACT_KEYS = ("firstName", "lastName", "email", "phone", "company", "jobTitle")


def upsert_contact(actor: Actor, workflow: Workflow, data: Row) -> UUID | None:
    if not (data.get("email") or data.get("phone")):
        return None
    values = {key: data[key] for key in CONTACT_KEYS if key in data}
    serializer = ContactSerializer(data=values, context={"actor": actor})
    serializer.is_valid(raise_exception=True)
    with attribute_events_to([str(workflow.id)]):
        return upsert_visitor_contact(actor, {**serializer.validated_data, "source": "webhook"}).id


@transaction.atomic
def start_webhook_run(workflow: Workflow, body: Row, idempotency_key: str) -> UUID:
    trigger_key = sha256(idempotency_key.encode()).hexdigest()
    run_ids = WorkflowRun.objects.filter(workflow=workflow, trigger_key=trigger_key).values("id")
    if not run_ids.exists():
        data = convert_to_data(body)
        contact_id = upsert_contact(Actor(workflow.organization, source="webhook"), workflow, data)
        queue_runs([build_run(workflow, trigger_key, contact_id=contact_id, data=data)])
    return run_ids.get()["id"]


class WorkflowHookView(PublicView):
    @extend_schema(request=OpenApiTypes.OBJECT, responses={202: WorkflowHookReceiptSerializer})
    def post(self, request: Request, token: str) -> Response:
        """Start a run. `email` or `phone` selects the contact, which is created if it is new."""
        with open_public_record(Workflow, token=token, trigger__type="webhook") as workflow:
            if not workflow.organization.is_active:
                raise SubscriptionInactive
            if not workflow.enabled:
                raise Conflict(_("Turn the workflow on first."), "workflow_disabled")
            if not isinstance(request.data, dict):
                raise ValidationError(_("Send a JSON object."))
            enforce_rate_limit(f"hook {workflow.id}", MAX_REQUESTS_PER_MINUTE, timedelta(minutes=1))
            key = request.headers.get("Idempotency-Key") or uuid4().hex
            return Response({"runId": start_webhook_run(workflow, request.data, key)}, 202)
