"""The processes that docs/self-hosting.md lists, with production settings, on loopback."""

import json
import os
import signal
import subprocess
from contextlib import suppress
from secrets import token_hex

import psycopg
from cryptography.fernet import Fernet

from tests.system.client import PUBLIC_URL, Client
from tests.system.waiting import wait_until

WORKER_COMMAND = "celery --quiet -A config worker --pool threads --concurrency 8"


class Deployment:
    """It listens on `first_port` and the next two. Leaving the context kills its processes."""

    def __init__(self, release, directory, first_port, mailbox, **variables):
        self.release, self.directory, self.mailbox = release, directory, mailbox
        self.web_ports = [first_port, first_port + 1]
        self.socket_port = first_port + 2
        self.processes = {}
        self.variables = {
            "ALLOWED_PRIVATE_HOSTS": "127.0.0.1",
            "EMAIL_URL": f"smtp://127.0.0.1:{mailbox.smtp_port}",
            "ENCRYPTION_KEY": Fernet.generate_key().decode(),
            "LOG_LEVEL": "INFO",
            "MEDIA_ROOT": str(directory / "media"),
            "PATH": os.environ["PATH"],
            "PUBLIC_URL": PUBLIC_URL,
            "SECRET_KEY": token_hex(32),
            "TRUSTED_PROXY_COUNT": "1",
            "WEB_CONCURRENCY": "1",
            **variables,
        }
        self.commands = {
            "web-0": f"gunicorn config.wsgi --bind 127.0.0.1:{self.web_ports[0]}",
            "web-1": f"gunicorn config.wsgi --bind 127.0.0.1:{self.web_ports[1]}",
            "sockets": (
                f"uvicorn config.asgi:application --port {self.socket_port} "
                "--no-proxy-headers --no-access-log"
            ),
            "worker-0": f"{WORKER_COMMAND} --hostname worker-0",
            "worker-1": f"{WORKER_COMMAND} --hostname worker-1",
            "scheduler": f"celery --quiet -A config beat --schedule {directory}/schedule",
        }

    def __enter__(self):
        return self

    def __exit__(self, *exception_info):
        for name in list(self.processes):
            self.kill_process(name)

    def run_python(self, *arguments):
        result = subprocess.run(
            [self.release.python_path, *arguments],
            cwd=self.release.directory,
            env=self.variables,
            capture_output=True,
            text=True,
        )
        assert result.returncode == 0, result.stderr
        return result.stdout

    def run_command(self, *arguments):
        return self.run_python("manage.py", *arguments)

    def start_process(self, name):
        with (self.directory / f"{name}.log").open("a") as log_file:
            self.processes[name] = subprocess.Popen(
                [self.release.python_path, "-m", *self.commands[name].split()],
                cwd=self.release.directory,
                env=self.variables,
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
            )

    def kill_process(self, name):
        """Send SIGKILL to the process and its children."""
        process = self.processes.pop(name)
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()

    def check_processes(self):
        for name, process in self.processes.items():
            assert process.poll() is None, f"{name} exited:\n{self.read_log(name)[-3000:]}"

    def wait_until_ready(self, *ports):
        def is_ready():
            self.check_processes()
            return all(Client([port]).is_ready() for port in ports)

        wait_until(is_ready, f"ports {ports} are ready")

    def start_all(self):
        for name in self.commands:
            self.start_process(name)
        self.wait_until_ready(*self.web_ports, self.socket_port)

    def start_uvicorn(self):
        """Start only the process that serves both HTTP and sockets."""
        self.start_process("sockets")
        self.wait_until_ready(self.socket_port)

    def read_log(self, name):
        return (self.directory / f"{name}.log").read_text()

    def list_log_lines(self, *names):
        lines = [line for name in names for line in self.read_log(name).splitlines(keepends=True)]
        return [json.loads(line) for line in lines if line.startswith("{") and line.endswith("\n")]

    def run_query(self, query, parameters=None):
        with psycopg.connect(self.variables["DATABASE_URL"]) as connection:
            cursor = connection.execute(query, parameters)
            return cursor.fetchall() if cursor.description is not None else []

    def create_organization(self, owner_email):
        """Return a client of both web processes, signed in as the new organization's owner."""
        self.run_command("create_organization", "--name", "Harbor", "--owner-email", owner_email)
        return Client(self.web_ports).sign_in(owner_email, self.mailbox)
