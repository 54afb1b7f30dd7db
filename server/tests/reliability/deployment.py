"""A production-shaped deployment in a temporary directory, with its own PostgreSQL and Redis."""

import os
import shutil
import signal
import subprocess
import sys

from tests.reliability.processes import Server, find_free_port, wait_until

SECRET_KEY = "a-secret-key-for-the-failure-tests"


class PostgresServer(Server):
    def __init__(self, directory):
        output = subprocess.check_output(["pg_config", "--bindir"], text=True)
        self.binary_directory = output.strip()
        data_directory = directory / "postgres"
        data_directory.mkdir()
        options = {"cwd": data_directory}
        # PostgreSQL refuses to run as root.
        if os.geteuid() == 0:
            options["user"] = "nobody"
            shutil.chown(data_directory, "nobody")
        initdb = [f"{self.binary_directory}/initdb", "--username=rollcall", "--auth=trust"]
        initdb += ["--encoding=UTF8", "--locale=C", "--no-sync", "."]
        subprocess.run(initdb, check=True, capture_output=True, **options)

        port = find_free_port()
        command = [f"{self.binary_directory}/postgres", "-D.", "-h127.0.0.1", f"-p{port}", "-k", ""]
        super().__init__(command, directory / "postgres.log", port, **options)
        self.url = f"postgresql://rollcall@127.0.0.1:{port}/postgres"

    def start(self):
        super().start()
        command = [f"{self.binary_directory}/pg_isready", "--quiet", "--dbname", self.url]
        wait_until(lambda: subprocess.call(command) == 0, "PostgreSQL accepts connections")

    def stop(self, signal_number=signal.SIGQUIT):
        """An immediate shutdown: the next start recovers from the write-ahead log."""
        super().stop(signal_number)


class Deployment:
    def __init__(self, directory):
        self.directory = directory
        self.storage_directory = directory / "storage"
        self.mail_directory = directory / "mail"
        redis_port, smtp_port, api_port = (find_free_port() for _ in range(3))
        self.api_url = f"http://127.0.0.1:{api_port}"

        self.postgres = PostgresServer(directory)
        self.environment = os.environ | {
            "DATABASE_URL": self.postgres.url,
            "REDIS_URL": f"redis://127.0.0.1:{redis_port}/0",
            "SECRET_KEY": SECRET_KEY,
            "OIDC_ISSUER": "http://127.0.0.1:1",
            "OIDC_CLIENT_ID": "rollcall",
            "STORAGE_URL": self.storage_directory.as_uri(),
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(smtp_port),
            "SMTP_USE_TLS": "false",
        }
        self.redis = Server(
            ["redis-server", "--bind", "127.0.0.1", "--port", redis_port, "--save", ""],
            directory / "redis.log",
            redis_port,
            cwd=directory,
        )
        self.smtp = self._create_python_server(
            f"aiosmtpd -n -l 127.0.0.1:{smtp_port} -c aiosmtpd.handlers.Mailbox mail", smtp_port
        )
        self.api = self._create_python_server(
            f"gunicorn -w 2 -b 127.0.0.1:{api_port} --no-control-socket rollcall.app:create_app()",
            api_port,
        )
        self.worker = self._create_python_server("celery -A rollcall.worker worker -c 1 -l INFO")
        self.servers = [self.postgres, self.redis, self.smtp, self.api, self.worker]

    def start_stopped_servers(self):
        for server in self.servers:
            if not server.is_running():
                server.start()

    def stop(self):
        for server in reversed(self.servers):
            server.stop()

    def _create_python_server(self, module_command, port=None):
        module, *arguments = module_command.split()
        command = [sys.executable, "-m", module, *arguments]
        log_path = self.directory / f"{module}.log"
        return Server(command, log_path, port, env=self.environment, cwd=self.directory)
