"""Streams a file to the holder of a signed URL, with support for one byte range."""

import re
from collections.abc import AsyncIterator, Iterator

from asgiref.sync import sync_to_async
from django.core.handlers.asgi import ASGIRequest
from django.db import connection
from django.dispatch import Signal
from django.http import Http404, HttpRequest, HttpResponse, HttpResponseBase, StreamingHttpResponse
from django.utils.cache import get_conditional_response
from django.utils.http import content_disposition_header
from django.utils.translation import gettext as _
from django.views.decorators.http import require_safe

from onefold.core.pages import render_error
from onefold.core.tenancy import find_organization_id, organization_scope
from onefold.files.content_types import UNKNOWN_CONTENT_TYPE, is_inline_type
from onefold.files.links import read_token
from onefold.files.models import StoredFile
from onefold.providers.errors import ProviderError
from onefold.providers.storage import read_object

RANGE_PATTERN = re.compile(r"bytes=([0-9]{0,18})-([0-9]{0,18})")
PUBLIC_CACHE_SECONDS = 24 * 3600

# Sent with `stored_file` and `grant`, in the organization's scope, before an archive is streamed.
export_download_started = Signal()


def parse_range(header: str, size_bytes: int) -> range | None:
    """Return the requested byte offsets, empty if unsatisfiable, or None for the whole file."""
    match = RANGE_PATTERN.fullmatch(header)
    if not (match and any(match.groups())):
        return None
    first, last = match.groups()
    if not first:
        return range(max(0, size_bytes - int(last)), size_bytes)
    return range(int(first), min(size_bytes, int(last) + 1 if last else size_bytes))


async def iterate_in_thread(chunks: Iterator[bytes]) -> AsyncIterator[bytes]:
    while chunk := await sync_to_async(next)(chunks, b""):  # type: ignore[call-arg]
        yield chunk


def stream_range(request: HttpRequest, stored_file: StoredFile, offsets: range) -> HttpResponseBase:
    if request.method == "HEAD":
        return HttpResponse()
    chunks = read_object(stored_file.bucket, stored_file.key, offsets.start, len(offsets))
    if not connection.in_atomic_block:
        # A slow download would otherwise hold one of the pool's connections.
        connection.close()
    # Under ASGI, Django reads a synchronous iterator into memory before it sends anything.
    is_asgi = isinstance(getattr(request, "_request", request), ASGIRequest)
    return StreamingHttpResponse(iterate_in_thread(chunks) if is_asgi else chunks)


def build_file_response(request: HttpRequest, stored_file: StoredFile) -> HttpResponseBase:
    """Answer a GET for a file that the caller may read. Raises Http404 or ProviderError."""
    etag = f'"{stored_file.id.hex}"'
    if unchanged_response := get_conditional_response(request, etag):
        return unchanged_response
    size_bytes = stored_file.size_bytes
    partial_offsets = parse_range(request.headers.get("Range", ""), size_bytes)
    if partial_offsets is not None and not partial_offsets:
        return HttpResponse(status=416, headers={"Content-Range": f"bytes */{size_bytes}"})
    offsets = partial_offsets or range(size_bytes)
    try:
        response = stream_range(request, stored_file, offsets)
    except FileNotFoundError as error:
        raise Http404 from error
    if partial_offsets:
        response.status_code = 206
        response["Content-Range"] = f"bytes {offsets[0]}-{offsets[-1]}/{size_bytes}"
    is_inline = is_inline_type(stored_file.content_type)
    disposition = content_disposition_header(not is_inline, stored_file.name)
    response["Content-Type"] = stored_file.content_type if is_inline else UNKNOWN_CONTENT_TYPE
    response["Content-Disposition"] = str(disposition)
    response["Content-Length"] = len(offsets)
    response["Content-Security-Policy"] = "script-src 'none'" if is_inline else "sandbox"
    response["X-Content-Type-Options"] = "nosniff"
    response["Accept-Ranges"] = "bytes"
    response["ETag"] = etag
    return response


@require_safe
def download_file(request: HttpRequest, token: str) -> HttpResponseBase:
    grant = read_token(token)
    organization_id = grant and find_organization_id(StoredFile, id=grant.file_id)
    if not (grant and organization_id) or grant.is_revoked(organization_id):
        message = _("Open the file again from the app, or ask the sender for a new link.")
        return render_error(request, 404, "not_found", _("This link has expired"), message)
    with organization_scope(organization_id):
        stored_file = StoredFile.objects.select_related("bucket").get(id=grant.file_id)
        if stored_file.is_export and request.method == "GET":
            export_download_started.send(StoredFile, stored_file=stored_file, grant=grant)
        try:
            response = build_file_response(request, stored_file)
        except ProviderError as error:
            message = _("The file's storage is not available. Try again in a moment.")
            code = str(error.get_codes())
            return render_error(request, error.status_code, code, str(error), message)
    response["Cache-Control"] = (
        f"private, max-age={grant.remaining_seconds}"
        if grant.remaining_seconds
        else f"public, max-age={PUBLIC_CACHE_SECONDS}"
    )
    return response
