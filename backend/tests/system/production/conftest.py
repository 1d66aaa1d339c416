"""These tests create their own databases in the development PostgreSQL, and share its Redis."""

import os
from contextlib import contextmanager
from urllib.parse import urlsplit

import psycopg
import pytest
from psycopg import sql

from dev.ports import PRODUCTION_TEST_PORT
from tests.system.deployment import Deployment


@contextmanager
def create_database(suffix):
    url = urlsplit(os.environ["DATABASE_URL"])
    name = f"{url.path.removeprefix('/')}_{suffix}"
    drop_statement = sql.SQL("DROP DATABASE IF EXISTS {} (FORCE)").format(sql.Identifier(name))
    with psycopg.connect(url.geturl(), dbname="postgres", autocommit=True) as server:
        server.execute(drop_statement)
        server.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
        try:
            yield url._replace(path=f"/{name}").geturl()
        finally:
            server.execute(drop_statement)


@contextmanager
def create_deployment(name, first_port, release, directory, mailbox):
    with create_database(name) as database_url:
        addresses = {"DATABASE_URL": database_url, "REDIS_URL": os.environ["REDIS_URL"]}
        with Deployment(release, directory, first_port, mailbox, **addresses) as deployment:
            yield deployment


@pytest.fixture(scope="session")
def deployment(release, tmp_path_factory, mailbox):
    """Two web processes, a socket process, two workers and a scheduler."""
    directory = tmp_path_factory.mktemp("production")
    with create_deployment("production", PRODUCTION_TEST_PORT, release, directory, mailbox) as new:
        new.run_command("migrate")
        new.start_all()
        yield new


@pytest.fixture(scope="session")
def client(deployment):
    return deployment.create_organization("owner@example.com")


@pytest.fixture
def empty_deployment(release, tmp_path, mailbox):
    """Another server, with an empty database and no running process."""
    with create_deployment("restored", PRODUCTION_TEST_PORT + 3, release, tmp_path, mailbox) as new:
        yield new
