"""Objects in an S3-compatible bucket, or under MEDIA_ROOT where `bucket` is None."""

from collections.abc import Iterator
from contextlib import closing, contextmanager
from functools import lru_cache
from typing import IO, Any
from uuid import uuid4

from django.core.files.base import ContentFile, File
from django.core.files.storage import default_storage
from urllib3.exceptions import HTTPError

from onefold.core.outgoing_http import OutgoingError
from onefold.core.tenancy import organization_scope
from onefold.providers.errors import (
    InvalidProviderResponse,
    ProviderError,
    ProviderRefused,
    ProviderRejected,
    ProviderUnavailable,
)
from onefold.providers.http_api import clean_reason, describe_connection_error
from onefold.providers.models import Bucket, Provider
from onefold.providers.status import record_refusal, record_success

CHUNK_SIZE = 256 * 1024


@lru_cache(maxsize=8)
def create_storage(**options: str) -> Any:
    from onefold.providers.s3 import BucketStorage

    return BucketStorage(**options)


def get_storage(bucket: Bucket) -> Any:
    return create_storage(
        endpoint_url=bucket.base_url,
        bucket_name=bucket.name,
        region_name=bucket.region,
        access_key=bucket.access_key_id,
        secret_key=bucket.secret,
    )


def find_bucket_provider(bucket: Bucket) -> Provider | None:
    with organization_scope(bucket.organization_id):
        return Provider.objects.filter(bucket=bucket).first()


def describe_s3_error(bucket: Bucket, response: dict[str, Any]) -> ProviderError | OSError:
    status_code = response["ResponseMetadata"]["HTTPStatusCode"]
    code = response["Error"].get("Code", "")
    if code == "NoSuchKey":
        return FileNotFoundError(f"The object is missing from bucket {bucket.name!r}.")
    if status_code in {401, 403}:
        provider = find_bucket_provider(bucket)
        return record_refusal(provider) if provider else ProviderRefused()
    if status_code == 429 or status_code >= 500:
        return ProviderUnavailable()
    reason = response["Error"].get("Message") or f"HTTP {status_code}"
    return ProviderRejected(clean_reason(reason, bucket.secret), code)


@contextmanager
def open_bucket(bucket: Bucket) -> Iterator[Any]:
    """Yield the bucket's storage backend, and turn its errors into a ProviderError."""
    from botocore.exceptions import BotoCoreError, ClientError
    from botocore.parsers import ResponseParserError

    try:
        yield get_storage(bucket)
    except ClientError as error:
        raise describe_s3_error(bucket, error.response) from error
    except ResponseParserError as error:
        raise InvalidProviderResponse from error
    except (OutgoingError, HTTPError, BotoCoreError) as error:
        raise describe_connection_error(error) from error


def save_object(bucket: Bucket | None, key: str, content: "File[bytes]") -> None:
    if bucket is None:
        default_storage.save(key, content)
        return
    with open_bucket(bucket) as storage:
        storage.save(key, content)
    if provider := find_bucket_provider(bucket):
        record_success(provider)


def delete_object(bucket: Bucket | None, key: str) -> None:
    if bucket is None:
        default_storage.delete(key)
        return
    with open_bucket(bucket) as storage:
        storage.delete(key)


def get_object_size(bucket: Bucket, key: str) -> int | None:
    """Return None for a missing object."""
    from botocore.exceptions import ClientError

    with open_bucket(bucket) as storage:
        try:
            return int(storage.size(key))
        except FileNotFoundError:
            return None
        except ClientError as error:
            # S3 answers 403 for a missing object when the key may not list the bucket.
            if error.response["ResponseMetadata"]["HTTPStatusCode"] == 403:
                return None
            raise


def iterate_chunks(stream: IO[bytes], length: int) -> Iterator[bytes]:
    with closing(stream):
        while length and (chunk := stream.read(min(CHUNK_SIZE, length))):
            length -= len(chunk)
            yield chunk


def iterate_bucket_chunks(bucket: Bucket, stream: IO[bytes], length: int) -> Iterator[bytes]:
    with open_bucket(bucket):
        yield from iterate_chunks(stream, length)


def read_object(bucket: Bucket | None, key: str, offset: int, length: int) -> Iterator[bytes]:
    """Open the object now, so that a failure precedes the response, and return its chunks."""
    if length == 0:
        return iter(())
    if bucket is None:
        stream = default_storage.open(key)
        stream.seek(offset)
        return iterate_chunks(stream, length)
    with open_bucket(bucket) as storage:
        # The backend's own open() would download the whole object first.
        response = storage.bucket.Object(key).get(Range=f"bytes={offset}-{offset + length - 1}")
    return iterate_bucket_chunks(bucket, response["Body"], length)


def check_connection(provider: Provider) -> None:
    key, content = f"{provider.organization_id}/connection-test-{uuid4().hex}", b"Onefold"
    save_object(provider.bucket, key, ContentFile(content))
    try:
        stored_content = b"".join(read_object(provider.bucket, key, 0, len(content)))
    except FileNotFoundError as error:
        raise InvalidProviderResponse from error
    delete_object(provider.bucket, key)
    if stored_content != content:
        raise InvalidProviderResponse
