"""Servers that the failure tests start, stop and kill. All listen on free loopback ports."""

import os
import signal
import socket
import subprocess
import time

import psutil

TIMEOUT_SECONDS = 120


def wait_until(condition, description):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"Timed out waiting until {description}"
        time.sleep(0.05)


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def is_listening(port):
    with socket.socket() as connection:
        return connection.connect_ex(("127.0.0.1", port)) == 0


class Server:
    """A child process with its own process group, and its output in `log_path`."""

    def __init__(self, command, log_path, port=None, **popen_options):
        self.command = [str(argument) for argument in command]
        self.log_path = log_path
        self.port = port
        self.popen_options = popen_options
        self.process = None

    def start(self):
        with self.log_path.open("ab") as log_file:
            self.process = subprocess.Popen(
                self.command,
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
                **self.popen_options,
            )
        if self.port:
            wait_until(self._has_started, f"{self.command[0]} listens on port {self.port}")

    def stop(self, signal_number=signal.SIGKILL):
        if self.is_running():
            os.killpg(self.process.pid, signal_number)
            self.process.wait(TIMEOUT_SECONDS)

    def is_running(self):
        return self.process is not None and self.process.poll() is None

    def kill_children(self):
        for child in psutil.Process(self.process.pid).children():
            child.kill()

    def _has_started(self):
        assert self.is_running(), self.log_path.read_text()
        return is_listening(self.port)
