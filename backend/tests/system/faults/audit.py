"""Compares the database and the providers' records with the load's acknowledged writes."""

import json
import re
from collections import Counter
from datetime import UTC, datetime

from onefold.imports.job import LEASE_DURATION
from onefold.inbox.statuses import SENDING_TIMEOUT
from onefold.webhooks.delivery import CLAIM_TIMEOUT
from tests.system.faults.load import AUDIENCE_SIZE, IMPORT_ROW_COUNT
from tests.system.waiting import wait_until

# A fault leaves only the sends in progress unconfirmed.
MAX_UNKNOWN_OUTCOME_COUNT = 10
UNFINISHED_ROWS = {
    "core_event": "is_pending",
    "campaigns_campaign": "status != 'sent'",
    "imports_contactimport": "due_at IS NOT NULL",
    "inbox_message": "due_at IS NOT NULL",
    "webhooks_webhookdelivery": "due_at IS NOT NULL",
    "workflows_workflowrun": "due_at IS NOT NULL",
}


def expire_leases(deployment):
    """End the leases that are held now, which take up to ten minutes to expire."""
    now = datetime.now(UTC)
    for statement, duration in [
        ("imports_contactimport SET due_at = now() WHERE due_at < %s", LEASE_DURATION),
        ("inbox_message SET due_at = now() WHERE due_at < %s", SENDING_TIMEOUT),
        ("webhooks_webhook SET available_at = now() WHERE available_at < %s", CLAIM_TIMEOUT),
        ("webhooks_webhookdelivery SET due_at = now() WHERE due_at < %s", CLAIM_TIMEOUT),
    ]:
        deployment.run_query(f"UPDATE {statement}", [now + duration])
    deployment.run_query(
        "UPDATE campaigns_campaignrecipient SET claimed_at = claimed_at - interval '1 hour' "
        "WHERE claimed_at IS NOT NULL"
    )


def list_duplicates(values):
    return [value for value, count in Counter(values).items() if count > 1]


class Audit:
    def __init__(self, deployment, load):
        self.deployment, self.load, self.providers = deployment, load, load.providers

    def select_rows(self, columns, table, condition="true"):
        query = f"SELECT {columns} FROM {table} WHERE organization_id = %s AND {condition}"
        return self.deployment.run_query(query, [self.load.client.organization_id])

    def select_values(self, column, table, condition="true"):
        return [value for (value,) in self.select_rows(column, table, condition)]

    def wait_for_background_work(self):
        # Earlier tables produce work for later ones, so one statement checks them together.
        query = " UNION ALL ".join(
            f"SELECT FROM {table} WHERE organization_id = %(id)s AND {condition}"
            for table, condition in UNFINISHED_ROWS.items()
        )

        def is_idle():
            self.deployment.check_processes()
            return not self.deployment.run_query(query, {"id": self.load.client.organization_id})

        try:
            wait_until(is_idle, "background work has ended", interval_seconds=0.5)
        except TimeoutError as error:
            counts = {
                table: self.select_values("count(*)", table, condition)
                for table, condition in UNFINISHED_ROWS.items()
            }
            error.add_note(f"Unfinished rows: {counts}")
            raise

    def check_contacts(self):
        rows = self.select_rows("first_name, company", "contacts_contact", "first_name ^@ 'Lead'")
        assert sorted(rows) == sorted(self.load.companies.items())

    def check_invoice_numbers(self):
        rows = self.select_rows("id::text, number", "finance_invoice")
        assert dict(rows) == self.load.invoice_numbers
        sequences = self.select_values("sequence", "finance_invoice")
        assert sorted(sequences) == list(range(1, len(rows) + 1))

    def check_payments(self):
        paid_ids = self.select_values("invoice_id::text", "finance_payment")
        assert sorted(paid_ids) == sorted(self.load.invoice_numbers)
        charges = [row for row in self.providers.payments.received if row["status"] == "complete"]
        assert list_duplicates(row["client_reference_id"] for row in charges) == []

    def check_workflow_tasks(self):
        titles = self.select_values("title", "tasks_task")
        assert sorted(titles) == sorted(f"Call {name}" for name in self.load.companies)

    def check_texts(self):
        def get_subject(body):
            return re.search(r"Lead\d+|INV-[\d-]+", body)[0]

        sent = [get_subject(row["Body"]) for row in self.providers.sms.received]
        condition = "channel = 'sms' AND failure_code = 'outcome_unknown'"
        unknown = set(map(get_subject, self.select_values("body", "inbox_message", condition)))
        assert list_duplicates(sent) == []
        assert {*sent, *unknown} == {*self.load.companies, *self.load.invoice_numbers.values()}
        assert len(unknown) <= MAX_UNKNOWN_OUTCOME_COUNT

    def check_campaign(self):
        sent = [row["to"][0] for row in self.providers.email.received]
        unknown = self.select_values("address", "campaigns_campaignrecipient", "status = 'unknown'")
        assert list_duplicates(sent) == []
        assert {*sent, *unknown} == {f"reader{index}@example.com" for index in range(AUDIENCE_SIZE)}
        assert len(unknown) <= MAX_UNKNOWN_OUTCOME_COUNT

    def check_import(self):
        result = self.load.client.get(self.load.import_path)
        emails = self.select_values("email", "contacts_contact", "email ^@ 'imported'")
        assert (result["status"], result["createdCount"]) == ("ready", IMPORT_ROW_COUNT)
        assert len(emails) == len(set(emails)) == IMPORT_ROW_COUNT

    def check_webhooks(self):
        """A delivery can repeat, but only under the id that lets its receiver drop the copy."""
        invoice_ids = {
            row["headers"]["webhook-id"]: json.loads(row["body"])["data"]["recordId"]
            for row in self.providers.webhooks.received
        }
        assert sorted(invoice_ids.values()) == sorted(self.load.invoice_numbers)


def check_recovery(deployment, load):
    """Call it when a fault has ended. It continues the load briefly, then checks every result."""
    expire_leases(deployment)
    load.wait_for_contacts(5)
    load.stop()
    audit = Audit(deployment, load)
    audit.wait_for_background_work()
    audit.check_contacts()
    audit.check_invoice_numbers()
    audit.check_payments()
    audit.check_workflow_tasks()
    audit.check_texts()
    audit.check_campaign()
    audit.check_import()
    audit.check_webhooks()
