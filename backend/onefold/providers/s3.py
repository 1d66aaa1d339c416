"""The django-storages backend. It imports boto3, so only storage.get_storage() imports it."""

from functools import cached_property
from typing import Any

import boto3
from boto3.s3.transfer import TransferConfig
from botocore.awsrequest import AWSResponse
from botocore.config import Config
from storages.backends.s3 import S3Storage

from onefold.core.outgoing_http import open_stream

TIMEOUT_SECONDS = 30
CLIENT_CONFIG = Config(
    signature_version="s3v4",
    s3={"addressing_style": "path"},
    retries={"mode": "standard", "total_max_attempts": 2},
    # The default checksums make some S3-compatible servers reject or corrupt uploads.
    request_checksum_calculation="when_required",
    response_checksum_validation="when_required",
)


def send_through_guard(request: Any, **_context: Any) -> AWSResponse:
    """Handle botocore's before-send event, whose return value replaces botocore's own request."""
    headers = {name: value for name, value in request.headers.items() if name.lower() != "expect"}
    response = open_stream(
        request.method,
        request.url,
        timeout_seconds=TIMEOUT_SECONDS,
        headers=headers,
        body=request.body,
    )
    return AWSResponse(request.url, response.status, response.headers, response)


class BucketStorage(S3Storage):
    transfer_config = TransferConfig(use_threads=False)

    @cached_property
    def connection(self) -> Any:
        """One client for all threads, with the bucket's key and none from the environment."""
        session = boto3.Session(self.access_key, self.secret_key, region_name=self.region_name)
        session.events.register("before-send.s3", send_through_guard)
        return session.resource("s3", endpoint_url=self.endpoint_url, config=CLIENT_CONFIG)
