from io import StringIO

import pytest
from cryptography.fernet import Fernet
from django.core.management import CommandError, call_command

from onefold.accounts.tests.helpers import add_authenticator, generate_totp, sign_in_with_link
from onefold.campaigns.links import get_unsubscribe_url
from onefold.campaigns.tests.factories import RecipientFactory
from onefold.files.links import get_file_url
from onefold.files.services import store_file
from onefold.finance.tests.factories import InvoiceFactory
from onefold.providers.models import Provider
from onefold.webhooks.tests.factories import WebhookFactory

NEW_SECRET_KEY = "new-secret-key-" * 4


def rotate_encryption_key(settings):
    settings.ENCRYPTION_KEY_FALLBACKS = [settings.ENCRYPTION_KEY]
    settings.ENCRYPTION_KEY = Fernet.generate_key().decode()


def rotate_secret_key(settings):
    settings.SECRET_KEY_FALLBACKS = [settings.SECRET_KEY]
    settings.SECRET_KEY = NEW_SECRET_KEY


def reencrypt_secrets():
    call_command("reencrypt_secrets", stdout=StringIO())


def test_fallback_key_decrypts_a_stored_secret(settings, sms_standin):
    rotate_encryption_key(settings)
    assert Provider.objects.get().secret == sms_standin.provider.secret


def test_reencrypted_secrets_need_no_fallback_key(settings, sms_standin):
    webhook = WebhookFactory(secret="whsec_sample")
    rotate_encryption_key(settings)
    reencrypt_secrets()
    settings.ENCRYPTION_KEY_FALLBACKS = []
    webhook.refresh_from_db()
    assert Provider.objects.get().secret == sms_standin.provider.secret
    assert webhook.secret == "whsec_sample"


def test_reencryption_reports_and_keeps_a_secret_that_no_key_decrypts(settings, sms_standin):
    original_key, settings.ENCRYPTION_KEY = settings.ENCRYPTION_KEY, Fernet.generate_key().decode()
    with pytest.raises(CommandError, match=str(sms_standin.provider.id)):
        reencrypt_secrets()
    settings.ENCRYPTION_KEY = original_key
    assert Provider.objects.get().secret == sms_standin.provider.secret


def test_reencrypted_authenticator_needs_no_fallback_key(settings, owner, visitor):
    code = generate_totp(add_authenticator(owner.user).key)
    rotate_encryption_key(settings)
    reencrypt_secrets()
    settings.ENCRYPTION_KEY_FALLBACKS = []
    assert sign_in_with_link(visitor, owner.user, twoStepCode=code).status_code == 200


def test_only_a_recovery_code_works_after_both_keys_are_lost(settings, owner, visitor):
    key, recovery_codes = add_authenticator(owner.user)
    settings.ENCRYPTION_KEY, settings.SECRET_KEY = Fernet.generate_key().decode(), NEW_SECRET_KEY
    responses = [
        sign_in_with_link(visitor, owner.user, twoStepCode=code)
        for code in (generate_totp(key), recovery_codes[0])
    ]
    assert [response.status_code for response in responses] == [400, 200]


def test_unsubscribe_link_survives_rotation(settings, organization, visitor):
    recipient = RecipientFactory()
    url = get_unsubscribe_url(recipient)
    rotate_secret_key(settings)
    visitor.generic("POST", url)
    recipient.contact.refresh_from_db()
    assert recipient.contact.email_subscribed is False


def test_file_link_survives_rotation(settings, actor, visitor):
    url = get_file_url(store_file(actor, "note.txt", b"Hello", "text/plain").id)
    rotate_secret_key(settings)
    assert visitor.get(url).status_code == 200


def test_signed_link_ends_without_its_fallback_key(settings, organization, visitor):
    url = get_unsubscribe_url(RecipientFactory())
    settings.SECRET_KEY = NEW_SECRET_KEY
    assert visitor.get(url).status_code == 404


def test_invoice_link_needs_no_key(settings, api, visitor):
    invoice = api.patch(f"/invoices/{InvoiceFactory().id}", {"status": "sent"}).json()
    settings.SECRET_KEY = NEW_SECRET_KEY
    assert visitor.get(invoice["publicUrl"]).status_code == 200
