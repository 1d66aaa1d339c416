from pathlib import Path

from django.core.files.uploadedfile import SimpleUploadedFile

from tests.support import get_results

FIXTURE_DIRECTORY = Path(__file__).parent / "fixtures"


def upload_file(api, content, name="contacts.csv"):
    file = SimpleUploadedFile(name, content.encode() if isinstance(content, str) else content)
    return api.post("/contact-imports", {"file": file}, format="multipart")


def import_file(api, content, name="contacts.csv", **options):
    """Upload and run an import, and return its final state."""
    path = f"/contact-imports/{upload_file(api, content, name).json()['id']}"
    response = api.post(f"{path}/start", options)
    assert response.status_code == 200, response.content
    return api.get(path).json()


def import_sample(api, name, **options):
    return import_file(api, (FIXTURE_DIRECTORY / name).read_bytes(), name, **options)


def list_contacts(api, *fields):
    """Return `fields` of each contact, in the order of their names."""
    return [tuple(row[field] for field in fields) for row in get_results(api, "/contacts")]


def upload_deals(api, content):
    file = SimpleUploadedFile(
        "deals.csv", content.encode() if isinstance(content, str) else content
    )
    response = api.post("/deal-imports", {"file": file}, format="multipart")
    assert response.status_code == 201, response.content
    return response.json()


def import_deals(api, content, **options):
    """Upload and run a deal import, and return its final state."""
    path = f"/deal-imports/{upload_deals(api, content)['id']}"
    response = api.post(f"{path}/start", options)
    assert response.status_code == 200, response.content
    return api.get(path).json()
