"""Deployments with their own databases in the development PostgreSQL. They share its Redis."""

import os
import subprocess
from contextlib import contextmanager
from urllib.parse import urlsplit

import psycopg
from psycopg import sql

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


def restore_database(deployment, dump_path):
    url = deployment.variables["DATABASE_URL"]
    options = ["--no-owner", "--single-transaction", "--dbname", url]
    subprocess.run(["pg_restore", *options, dump_path], check=True)
