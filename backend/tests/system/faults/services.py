"""A PostgreSQL and a Redis of the suite's own, which it can stop and start."""

import os
import pwd
import shutil
import signal
import subprocess
from glob import glob

import psycopg
from redis import Redis, RedisError

from tests.system.waiting import wait_until

# PostgreSQL refuses to run as root.
ROOT_REPLACEMENT = "nobody"


def find_program(name):
    """Debian keeps PostgreSQL's server programs off PATH."""
    path = os.pathsep.join([os.environ["PATH"], *sorted(glob("/usr/lib/postgresql/*/bin"))[::-1]])
    program_path = shutil.which(name, path=path)
    if program_path is None:
        raise FileNotFoundError(f"The fault suite needs {name} on PATH.")
    return program_path


class Service:
    stop_signal = signal.SIGKILL

    def __init__(self, directory, port):
        self.directory, self.port = directory, port
        self.process_options = {"cwd": directory, "stdout": subprocess.DEVNULL}

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *exception_info):
        self.stop()

    def start(self):
        self.process = subprocess.Popen(
            self.build_command(), stderr=subprocess.STDOUT, **self.process_options
        )

        def is_running():
            assert self.process.poll() is None, f"{self.process.args} exited."
            return self.is_own_server_ready()

        wait_until(is_running, f"{type(self).__name__} accepts connections")

    def stop(self):
        self.process.send_signal(self.stop_signal)
        self.process.wait()


class PostgresServer(Service):
    # An immediate shutdown: the next start recovers from the write-ahead log, as after a crash.
    stop_signal = signal.SIGQUIT

    def __init__(self, directory, port):
        super().__init__(directory, port)
        self.url = f"postgres://onefold@127.0.0.1:{port}/postgres"
        if os.geteuid() == 0:
            account = pwd.getpwnam(ROOT_REPLACEMENT)
            os.chown(directory, account.pw_uid, account.pw_gid)
            self.process_options |= {"user": account.pw_uid, "group": account.pw_gid}
        options = ["--username=onefold", "--auth=trust", "--encoding=UTF8", "--no-locale"]
        command = [find_program("initdb"), *options, "--no-sync", directory]
        subprocess.run(command, check=True, **self.process_options)

    def build_command(self):
        address = ["-h", "127.0.0.1", "-p", str(self.port), "-k", ""]
        return [find_program("postgres"), "-D", self.directory, *address]

    def is_own_server_ready(self):
        try:
            with psycopg.connect(self.url) as connection:
                return connection.execute("SHOW data_directory").fetchone() == (self.directory,)
        except psycopg.OperationalError:
            return False


class RedisServer(Service):
    """It keeps nothing on disk, so it starts empty."""

    def __init__(self, directory, port):
        super().__init__(directory, port)
        self.url = f"redis://127.0.0.1:{port}/0"

    def build_command(self):
        address = ["--bind", "127.0.0.1", "--port", str(self.port)]
        return [find_program("redis-server"), *address, "--save", ""]

    def is_own_server_ready(self):
        try:
            with Redis.from_url(self.url) as redis:
                return redis.info("server")["process_id"] == self.process.pid
        except RedisError:
            return False

    def delete_keys(self):
        with Redis.from_url(self.url) as redis:
            redis.flushall()

    def suspend(self):
        """Keep connections open without answering, as a lost network does."""
        self.process.send_signal(signal.SIGSTOP)
