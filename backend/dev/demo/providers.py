from dev import ports
from dev.demo._organizations import Demo
from dev.standins._base import DEMO_PROVIDER_IDS, Standin
from dev.standins.ai import AiStandin
from dev.standins.mailbox import EmailStandin
from dev.standins.payments import PaymentsStandin
from dev.standins.sms import SmsStandin
from onefold.providers.models import Provider
from onefold.providers.services import save_provider

LOAD_ORDER = 20


def add_provider(demo: Demo, kind: str, standin: Standin) -> None:
    provider = Provider(id=DEMO_PROVIDER_IDS[kind])
    save_provider(demo.owner, provider, standin.build_provider_values(provider.id))


def load_data(demo: Demo) -> None:
    add_provider(demo, "ai", AiStandin(ports.AI_PORT))
    add_provider(demo, "email", EmailStandin(smtp_port=ports.SMTP_PORT, imap_port=ports.IMAP_PORT))
    add_provider(demo, "sms", SmsStandin(ports.SMS_PORT))
    add_provider(demo, "payments", PaymentsStandin(ports.PAYMENTS_PORT))
