import re
import time
from typing import NamedTuple

from django.core import mail

from onefold.accounts import two_step
from onefold.accounts.models import User

EMAIL = "maya@example.com"


class SecondFactor(NamedTuple):
    key: str
    recovery_codes: list[str]


def read_emailed_code():
    return re.search(r"^\d{6}$", mail.outbox[-1].body, re.M)[0]


def request_link(visitor, email=EMAIL):
    assert visitor.post("/auth/magic", {"email": email}).status_code == 202
    return re.search(r"/sign-in\?token=(\S+)", mail.outbox[-1].body)[1], read_emailed_code()


def verify_proof(visitor, **proof):
    return visitor.post("/auth/magic/verify", proof)


def sign_in_with_link(visitor, user, **values):
    return verify_proof(visitor, token=request_link(visitor, user.email)[0], **values)


def add_authenticator(user):
    authenticator = two_step.create_authenticator(user)
    User.objects.filter(id=user.id).update(has_two_step=True)
    return SecondFactor(authenticator.key, two_step.store_recovery_codes(authenticator))


def generate_totp(key, offset_seconds=0):
    return two_step.create_totp(key).generate(time.time() + offset_seconds).decode()
