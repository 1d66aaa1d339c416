from datetime import timedelta

import time_machine
from django.utils import timezone


def test_token_expires_after_its_signature_was_cached(api):
    assert api.get("/contacts").status_code == 200
    with time_machine.travel(timezone.now() + timedelta(days=31)):
        assert api.get("/contacts").status_code == 401
