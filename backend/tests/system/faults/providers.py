"""One organization's provider stand-ins, which can all hang."""

from threading import Event

from dev.standins._base import Failure
from dev.standins.ai import AiStandin
from dev.standins.mailbox import EmailStandin
from dev.standins.payments import PaymentsStandin
from dev.standins.sms import SmsStandin
from dev.standins.storage import StorageStandin
from dev.standins.webhooks import WebhookReceiver

MAX_HANGING_REQUEST_COUNT = 10_000


class HangingReceiver(WebhookReceiver):
    def __init__(self):
        self.is_answering = Event()
        self.is_answering.set()
        super().__init__()

    def receive_delivery(self, name):
        response = super().receive_delivery(name)
        self.is_answering.wait()
        return response


class Providers:
    def __init__(self):
        self.ai = AiStandin().start()
        self.email = EmailStandin().start()
        self.payments = PaymentsStandin().start()
        self.sms = SmsStandin().start()
        self.sms.callback_delay_seconds = None
        self.storage = StorageStandin().start()
        self.webhooks = HangingReceiver()
        self.standins = [self.ai, self.email, self.payments, self.sms, self.storage]

    def start_hanging(self):
        """Each provider acts on a request, and never answers it."""
        self.webhooks.is_answering.clear()
        for standin in self.standins:
            standin.fail_next(Failure.TIMEOUT, MAX_HANGING_REQUEST_COUNT)

    def stop_hanging(self):
        """Answer new requests. Those that hang end only at the server's own timeouts."""
        self.webhooks.is_answering.set()
        for standin in self.standins:
            standin.queued_failures.clear()
