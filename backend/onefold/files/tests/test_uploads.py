import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from onefold.core.actors import Role
from onefold.core.serializers import Serializer
from onefold.files.fields import FileIdField
from onefold.files.services import clean_file_name
from onefold.files.tests.factories import StoredFileFactory, build_image
from tests.support import create_member, sign_in


def upload_file(client, name="notes.txt", content=b"Hello", content_type="text/plain", **fields):
    upload = SimpleUploadedFile(name, content, content_type)
    return client.post("/files", {"file": upload, **fields}, format="multipart")


def test_uploaded_file_downloads_from_its_url(api, visitor):
    uploaded = upload_file(api).json()
    assert uploaded["sizeBytes"] == 5
    assert visitor.get(uploaded["url"]).getvalue() == b"Hello"


def test_name_field_replaces_the_parts_name(api):
    body = {"file": SimpleUploadedFile("a%C3%B1o%201.txt", b"Hello"), "name": "año 1.txt"}
    assert api.post("/files", body, format="multipart").json()["name"] == "año 1.txt"


def test_upload_past_the_limit_is_refused(api, monkeypatch):
    monkeypatch.setattr("onefold.files.uploads.MAX_FILE_BYTES", 4)
    response = upload_file(api)
    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")


def test_guest_uploads_are_rate_limited(organization, monkeypatch):
    monkeypatch.setattr("onefold.files.uploads.GUEST_UPLOADS_PER_HOUR", 1)
    client = sign_in(create_member(Role.CLIENT))
    assert [upload_file(client).status_code for _ in range(2)] == [201, 429]


def test_empty_upload_is_refused(api):
    assert list(upload_file(api, content=b"").json()["fields"]) == ["file"]


@pytest.mark.parametrize(
    ("declared_type", "content", "expected_type"),
    [
        ("image/png", b"<html></html>", "application/octet-stream"),
        ("application/pdf", b"<html></html>", "application/octet-stream"),
        ("audio/mpeg", b"<html></html>", "application/octet-stream"),
        ("image/png", build_image(), "image/jpeg"),
        ("text/plain", build_image(), "image/jpeg"),
        ("application/pdf", b"%PDF-1.7", "application/pdf"),
        ("audio/mp4", b"\0\0\0\x14ftypisom\0\0\0\0isom", "audio/mp4"),
        ("text/plain", b"BMW lease", "text/plain"),
        ("text/plain", "Año".encode("utf-16"), "text/plain"),
    ],
    ids=lambda value: value if isinstance(value, str) else "",
)
def test_served_type_agrees_with_the_content(api, visitor, declared_type, content, expected_type):
    uploaded = upload_file(api, "file", content, declared_type).json()
    assert visitor.head(uploaded["url"])["Content-Type"] == expected_type


def test_file_of_empty_zstandard_frames_is_stored(api):
    skippable_frame = b"\x50\x2a\x4d\x18\0\0\0\0"
    assert upload_file(api, "pier.png", skippable_frame * 1024, "image/png").status_code == 201


def test_image_upload_is_scaled_down(api):
    uploaded = upload_file(api, "pier.jpeg", build_image((4096, 1024)), isImage=True).json()
    assert (uploaded["name"], uploaded["width"], uploaded["height"]) == ("pier.jpg", 2048, 512)


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("../../etc/passwd", "passwd"),
        ("C:\\Users\\ana\\offer.pdf", "offer.pdf"),
        ("a\r\nb\u202e.txt", "ab.txt"),
        ("..", "file"),
        ("x" * 300 + ".pdf", "x" * 196 + ".pdf"),
        ("山田.csv", "山田.csv"),
    ],
)
def test_file_name_is_cleaned(name, expected):
    assert clean_file_name(name) == expected


@pytest.mark.parametrize(
    ("role", "status_code"), [(Role.ADMIN, 200), (Role.MEMBER, 404), (Role.CLIENT, 404)]
)
def test_only_admins_read_another_users_file(api, role, status_code):
    file_id = upload_file(api).json()["id"]
    assert sign_in(create_member(role)).get(f"/files/{file_id}").status_code == status_code


def test_uploader_reads_their_own_file(organization):
    client = sign_in(create_member(Role.MEMBER))
    assert client.get(f"/files/{upload_file(client).json()['id']}").status_code == 200


@pytest.mark.parametrize(("role", "is_valid"), [(Role.ADMIN, True), (Role.MEMBER, False)])
def test_file_id_field_accepts_only_a_readable_file(actor, role, is_valid):
    class LinkSerializer(Serializer):
        file_id = FileIdField(source="file")

    context = {"actor": type(actor)(actor.organization, actor.user_id, role)}
    serializer = LinkSerializer(data={"fileId": str(StoredFileFactory().id)}, context=context)
    assert serializer.is_valid() == is_valid
