"""An S3-compatible server: moto, loaded at the first request, with failure modes in front."""

import re
from functools import cached_property
from pathlib import Path
from threading import Lock
from typing import Any
from urllib.parse import quote, unquote
from uuid import UUID

from django.conf import settings
from flask import Response, request

from dev.ports import STORAGE_PORT
from dev.standins._base import Failure, HttpStandin, Row

# The stand-in creates a bucket whose name has this prefix. Any other bucket is missing.
BUCKET_PREFIX = "onefold-"
ERROR_BODY = '<?xml version="1.0"?><Error><Code>{}</Code><Message>{}</Message></Error>'


class StorageStandin(HttpStandin):
    """The access key id selects a failure mode, since moto does not check signatures."""

    api_prefix = "/"

    def __init__(self, port: int = 0, backup_directory: Path | None = None) -> None:
        super().__init__(port)
        # moto keeps objects in memory. Copies here let them survive a restart.
        self.backup_directory = backup_directory
        self.lock = Lock()
        methods = ["DELETE", "GET", "HEAD", "POST", "PUT"]
        self.app.route("/<bucket>/<path:key>", methods=methods)(self.forward_request)

    def build_provider_values(self, provider_id: UUID) -> Row:
        return {
            "kind": "storage",
            "base_url": self.url,
            "bucket_name": BUCKET_PREFIX + provider_id.hex[:8],
            "region": "us-east-1",
            "username": f"AKIA{provider_id.hex[:16].upper()}",
            "secret": "standin-secret-key",
        }

    def get_credentials(self) -> tuple[str, str]:
        match = re.search(r"Credential=([^/]+)/", request.headers.get("Authorization", ""))
        return (match[1], match[1]) if match else ("", "")

    def build_failure_response(self, failure: Failure) -> Any:
        if failure == Failure.REFUSED:
            return ERROR_BODY.format("InvalidAccessKeyId", "The access key does not exist."), 403
        return ERROR_BODY.format("SlowDown", "Please reduce your request rate."), 503

    @cached_property
    def moto_app(self) -> Any:
        from moto.moto_server.werkzeug_app import create_backend_app

        return create_backend_app("s3")

    @cached_property
    def backend(self) -> Any:
        from moto.core.models import DEFAULT_ACCOUNT_ID
        from moto.s3.models import s3_backends

        return s3_backends[DEFAULT_ACCOUNT_ID]["aws"]

    def list_keys(self, bucket: str) -> list[str]:
        return list(self.backend.buckets[bucket].keys)

    def prepare_bucket(self, bucket: str) -> None:
        with self.lock:
            if bucket in self.backend.buckets or not bucket.startswith(BUCKET_PREFIX):
                return
            self.backend.create_bucket(bucket, "us-east-1")
            for path in self.backup_directory.glob(f"{bucket}/*") if self.backup_directory else ():
                self.backend.put_object(bucket, unquote(path.name), path.read_bytes())

    def update_backup(self, directory: Path, bucket: str, key: str) -> None:
        path = directory / bucket / quote(key, safe="")
        if stored_object := self.backend.get_object(bucket, key):
            path.parent.mkdir(parents=True, exist_ok=True)
            path.write_bytes(stored_object.value)
        else:
            path.unlink(missing_ok=True)

    def forward_request(self, bucket: str, key: str) -> Any:
        self.record_request(method=request.method, bucket=bucket, key=key)
        self.prepare_bucket(bucket)
        response = Response.from_app(self.moto_app, request.environ, buffered=True)
        is_write = request.method not in {"GET", "HEAD"} and response.status_code < 300
        if is_write and self.backup_directory:
            self.update_backup(self.backup_directory, bucket, key)
        return response


def start_standin() -> None:
    StorageStandin(STORAGE_PORT, Path(settings.MEDIA_ROOT) / "standin-buckets").start()
