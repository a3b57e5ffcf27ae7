"""Child processes on free loopback ports, which a test can kill and start again."""

import os
import signal
import socket
import subprocess
import time
from collections.abc import Callable, Mapping, Sequence
from contextlib import suppress
from dataclasses import dataclass, field
from pathlib import Path
from typing import Self

HOST = "127.0.0.1"
DEFAULT_TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.05


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as server:
        port: int = server.getsockname()[1]
        return port


def is_port_open(port: int) -> bool:
    with socket.socket() as connection:
        return connection.connect_ex((HOST, port)) == 0


def wait_until(condition: Callable[[], object], description: str) -> None:
    deadline = time.monotonic() + DEFAULT_TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"waited {DEFAULT_TIMEOUT_SECONDS} s until {description}")
        time.sleep(POLL_INTERVAL_SECONDS)


@dataclass
class ManagedProcess:
    """A command in its own process group. As a context manager, it is started and then killed."""

    command: Sequence[str]
    log_path: Path
    is_ready: Callable[[], bool] = lambda: True
    environment: Mapping[str, str] = field(default_factory=dict)
    _process: "subprocess.Popen[bytes] | None" = None

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *_: object) -> None:
        self.kill()

    @property
    def pid(self) -> int:
        if self._process is None:
            raise RuntimeError(f"{self.command[0]} is not running")
        return self._process.pid

    def start(self) -> None:
        """Return once `is_ready` is true. Does nothing if the process was already started."""
        if self._process is not None:
            return
        with self.log_path.open("ab") as log:
            process = self._process = subprocess.Popen(  # noqa: S603
                self.command,
                cwd=self.log_path.parent,
                env={**os.environ, **self.environment},
                stdout=log,
                stderr=log,
                start_new_session=True,
            )
        try:
            wait_until(
                lambda: process.poll() is not None or self.is_ready(), f"{self.command} was ready"
            )
            if process.poll() is not None:
                raise RuntimeError(f"{self.command} exited:\n{self.log_path.read_text()}")
        except BaseException:
            self.kill()
            raise

    def send_signal(self, signal_number: signal.Signals) -> None:
        os.killpg(self.pid, signal_number)

    def kill(self) -> None:
        """Send SIGKILL to the process and its children."""
        if self._process is None:
            return
        with suppress(ProcessLookupError):
            self.send_signal(signal.SIGKILL)
        self._process.wait()
        self._process = None
