from ctypes.util import find_library
from typing import Any

import psycopg
from django.conf import settings
from django.core.management import call_command
from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.db import connection
from psycopg import sql
from redis import Redis, RedisError

from dev.demo import load_demo_data


class Command(BaseCommand):
    help = "Check PostgreSQL and Redis, create and migrate the database, and load demo data once."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--reset", action="store_true", help="Drop the database first.")
        parser.add_argument("--create-only", action="store_true", help="Skip migrations and data.")

    def handle(self, *args: Any, **options: Any) -> None:
        self.check_redis()
        if not find_library("pangoft2-1.0"):
            self.stderr.write("Install Pango for PDFs to work. README.md names its packages.")
        self.create_database(options["reset"])
        if not options["create_only"]:
            call_command("migrate", verbosity=0)
            load_demo_data()

    def check_redis(self) -> None:
        try:
            Redis.from_url(settings.REDIS_URL, socket_connect_timeout=3).ping()
        except RedisError as error:
            raise CommandError(f"Start Redis, or set REDIS_URL to its address. {error}") from error

    def create_database(self, is_reset: bool) -> None:
        parameters = connection.get_connection_params()
        name = parameters["dbname"]
        parameters |= {"dbname": "postgres", "connect_timeout": 3}
        try:
            with psycopg.connect(autocommit=True, **parameters) as server:
                identifier = sql.Identifier(name)
                if is_reset:
                    server.execute(sql.SQL("DROP DATABASE IF EXISTS {} (FORCE)").format(identifier))
                query = "SELECT FROM pg_database WHERE datname = %s"
                if server.execute(query, [name]).rowcount == 0:
                    server.execute(sql.SQL("CREATE DATABASE {}").format(identifier))
        except psycopg.Error as error:
            reason = str(error).splitlines()[0]
            raise CommandError(
                f"Start PostgreSQL, or set DATABASE_URL to a user who can create {name}. {reason}"
            ) from error
