from contextlib import suppress

import pytest
from django.core.files.storage import default_storage
from django.db import transaction

from onefold.files.services import store_file

pytestmark = pytest.mark.django_db(transaction=True)


def raise_error():
    raise RuntimeError


def test_bytes_of_a_rolled_back_file_are_removed_after_the_request(actor, visitor):
    with transaction.atomic():
        stored_file = store_file(actor, "plan.txt", b"two floors")
        transaction.set_rollback(True)
    visitor.get("/health")
    assert not default_storage.exists(stored_file.key)


def test_committed_file_is_kept_when_an_earlier_commit_callback_fails(actor, visitor):
    with suppress(RuntimeError), transaction.atomic():
        transaction.on_commit(raise_error)
        stored_file = store_file(actor, "plan.txt", b"two floors")
    visitor.get("/health")
    assert default_storage.exists(stored_file.key)
