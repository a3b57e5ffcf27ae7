"""A production deployment on loopback, for the outage tests and the benchmarks.

Each function returns an unstarted process that keeps its files and log in `directory`, and its
address. `mysqld` and `redis-server` must be on PATH.
"""

import getpass
import subprocess
import sys
from pathlib import Path

import httpx

from dev.backend.fonts import FONT_DIRECTORY
from dev.backend.processes import HOST, ManagedProcess, find_free_port, is_port_open
from pinward.migration import MIGRATIONS_DIRECTORY
from pinward.settings import ProductionSettings

PINWARD_COMMAND = [sys.executable, "-m", "pinward"]


def create_mysql_server(directory: Path) -> tuple[ManagedProcess, str]:
    """The address names no database."""
    port = find_free_port()
    command = ["mysqld", "--no-defaults", f"--user={getpass.getuser()}"]
    command += [f"--datadir={directory / 'mysql'}", "--skip-log-bin", "--performance-schema=OFF"]
    subprocess.run([*command, "--initialize-insecure"], check=True, capture_output=True)  # noqa: S603
    command += [f"--bind-address={HOST}", f"--port={port}", "--socket=", "--mysqlx=OFF"]
    process = ManagedProcess(command, directory / "mysql.log", lambda: is_port_open(port))
    return process, f"mysql+pymysql://root@{HOST}:{port}"


def create_redis_server(directory: Path) -> tuple[ManagedProcess, str]:
    port = find_free_port()
    command = ["redis-server", "--bind", HOST, "--port", str(port), "--save", ""]
    process = ManagedProcess(command, directory / "redis.log", lambda: is_port_open(port))
    return process, f"redis://{HOST}:{port}"


def build_production_environment(
    directory: Path, database_url: str, redis_url: str
) -> dict[str, str]:
    """No SMTP server listens, so sign users in with `auth.sessions.start_session`."""
    return {
        "PYTHONPATH": str(MIGRATIONS_DIRECTORY.parent),
        "DATABASE_URL": database_url,
        "REDIS_URL": redis_url,
        "MEDIA_DIRECTORY": str(directory / "media"),
        "PUBLIC_URL": "https://pinward.example",
        "SESSION_SECRET": "loopback-deployment-" * 2,
        "FONT_DIRECTORY": str(FONT_DIRECTORY),
        "SMTP_HOST": HOST,
        "SMTP_PORT": str(find_free_port()),
        "MAIL_SENDER": "Pinward <no-reply@pinward.example>",
    }


def parse_production_settings(environment: dict[str, str]) -> ProductionSettings:
    return ProductionSettings.model_validate(
        {name.lower(): value for name, value in environment.items()}
    )


def create_api_server(
    directory: Path, environment: dict[str, str], process_count: int = 2
) -> tuple[ManagedProcess, str]:
    """The server is ready once one of its processes answers."""
    port = find_free_port()
    url = f"http://{HOST}:{port}"
    command = [*PINWARD_COMMAND, "serve", f"--port={port}", f"--workers={process_count}"]
    process = ManagedProcess(command, directory / "api.log", lambda: _is_healthy(url), environment)
    return process, url


def create_worker(directory: Path, environment: dict[str, str]) -> ManagedProcess:
    command = [*PINWARD_COMMAND, "worker"]
    return ManagedProcess(command, directory / "worker.log", environment=environment)


def _is_healthy(url: str) -> bool:
    try:
        return httpx.get(f"{url}/health", trust_env=False).is_success
    except httpx.TransportError:
        return False
