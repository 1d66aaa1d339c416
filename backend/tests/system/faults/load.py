"""A mixed load on one organization, and the record of what the server acknowledged."""

from concurrent.futures import ThreadPoolExecutor
from itertools import count
from threading import Event
from uuid import uuid4

from urllib3.exceptions import HTTPError

from tests.system.waiting import wait_until

AUDIENCE_SIZE = 400
EMAILS_PER_MINUTE = 1500
IMPORT_ROW_COUNT = 3000
RETRIED_STATUSES = {502, 503, 504}
WORKFLOW = {
    "name": "Welcome",
    "enabled": True,
    "trigger": {"type": "contact.created", "params": {}},
    "steps": [
        {"type": "create_task", "params": {"title": "Call {{firstName}}"}},
        {"type": "send_sms", "params": {"body": "Welcome {{firstName}}"}},
    ],
}


class Load:
    def __init__(self, client, providers):
        self.client, self.providers = client, providers
        # Acknowledged writes: each contact's company by its first name, and each invoice's number.
        self.companies, self.invoice_numbers = {}, {}
        self.retried_responses = []
        self.contact_indexes = count()
        self.is_stopped = Event()
        self.executor = ThreadPoolExecutor()
        self.writers = []
        providers.payments.send_webhook = self.post_payment_event

    def send_until_answered(self, method, url, headers=None, **options):
        """Repeat a request under one Idempotency-Key, as the app's queue does."""
        headers = {"Idempotency-Key": str(uuid4()), **(headers or {})}

        def attempt_request():
            try:
                response = self.client.send_request(method, url, headers, **options)
            except HTTPError:
                return None
            if response.status in RETRIED_STATUSES:
                self.retried_responses.append(response)
                return None
            assert response.status < 400, f"{method} {url}: {response.status} {response.data[:300]}"
            return response

        return wait_until(attempt_request, f"{method} {url} is answered", interval_seconds=0.3)

    def write(self, method, url, body):
        return self.send_until_answered(method, url, json=body).json()

    def post_payment_event(self, url, body, headers):
        return self.send_until_answered("POST", url, headers, body=body).status

    def write_contact(self):
        index = next(self.contact_indexes)
        name = f"Lead{index}"
        contact = self.write(
            "POST", "/contacts", {"firstName": name, "phone": f"+1202666{index:04}"}
        )
        self.write("PATCH", f"/contacts/{contact['id']}", {"company": f"Company {index}"})
        self.companies[name] = f"Company {index}"
        return name

    def write_invoice(self, pay_invoice):
        values = {"contactId": self.customer["id"], "lines": [{"desc": "Work", "unitPrice": "10"}]}
        invoice_id = self.write("POST", "/invoices", values)["id"]
        invoice = self.write("POST", f"/invoices/{invoice_id}/send", {"channel": "sms"})
        pay_invoice(invoice)
        self.invoice_numbers[invoice_id] = invoice["number"]

    def pay_in_cash(self, invoice):
        values = {"invoiceId": invoice["id"], "amount": "10", "method": "cash"}
        self.write("POST", "/payments", values)

    def pay_online(self, invoice):
        """The customer presses Pay twice and pays each page, and each event arrives twice."""
        standin, url = self.providers.payments, f"{invoice['publicUrl']}/pay"
        page_urls = {self.send_until_answered("POST", url).headers["Location"] for _ in range(2)}
        for session in [row for row in list(standin.received) if row["url"] in page_urls]:
            standin.pay_session(session)
            standin.pay_session(session)

    def upload_contacts(self, tag, row_count):
        rows = "".join(f"{tag}{index}@example.com,{tag}\n" for index in range(row_count))
        file = ("contacts.csv", f"Email,Tags\n{rows}".encode())
        return (
            f"/contact-imports/{self.client.post('/contact-imports', fields={'file': file})['id']}"
        )

    def prepare_organization(self):
        client, providers = self.client, self.providers
        client.fetch_json("PATCH", "/organization", {"address": "1 Harbor Road"})
        self.email_provider = client.add_provider(providers.email, sendsPerMinute=EMAILS_PER_MINUTE)
        client.add_provider(providers.sms)
        client.add_provider(providers.payments)
        self.customer = client.post("/contacts", {"firstName": "Ana", "phone": "+12027770000"})
        audience_path = self.upload_contacts("reader", AUDIENCE_SIZE)
        client.post(f"{audience_path}/start", {})
        wait_until(lambda: client.get(audience_path)["status"] == "ready", "the audience exists")
        self.import_path = self.upload_contacts("imported", IMPORT_ROW_COUNT)
        client.post("/workflows", WORKFLOW)
        webhook = {"name": "Sink", "eventTypes": ["invoice.created"]}
        client.post("/webhooks", {**webhook, "url": f"{providers.webhooks.url}/sink"})
        campaign = {"name": "News", "audienceTag": "reader", "subject": "News", "body": "<p>Hi</p>"}
        self.campaign_path = f"/campaigns/{client.post('/campaigns', campaign)['id']}"

    def repeat_write(self, interval_seconds, write, *arguments):
        while not self.is_stopped.wait(interval_seconds):
            write(*arguments)

    def start(self):
        """Return once the writers, the workflow, the campaign and the import are all running."""
        self.writers = [
            self.executor.submit(self.repeat_write, 0.2, self.write_contact),
            self.executor.submit(self.repeat_write, 0.4, self.write_invoice, self.pay_in_cash),
            self.executor.submit(self.repeat_write, 0.4, self.write_invoice, self.pay_online),
        ]
        self.wait_for_contacts(3)
        self.client.post(f"{self.campaign_path}/schedule", {"scheduledAt": None})
        wait_until(lambda: self.providers.email.received, "the campaign has begun")
        self.client.post(f"{self.import_path}/start", {})
        wait_until(lambda: self.client.get(self.import_path)["processedCount"], "the import runs")

    def wait_for_contacts(self, contact_count):
        expected_count = len(self.companies) + contact_count

        def has_progressed():
            for writer in filter(lambda writer: writer.done(), self.writers):
                writer.result()
            return len(self.companies) >= expected_count

        wait_until(has_progressed, f"{contact_count} more contacts are acknowledged")

    def stop(self):
        self.is_stopped.set()
        for writer in self.writers:
            writer.result()
