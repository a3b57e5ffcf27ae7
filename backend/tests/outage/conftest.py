from dataclasses import dataclass

import httpx
import pytest

from dev.backend import deployment as loopback
from dev.backend.databases import create_database
from dev.backend.processes import ManagedProcess
from pinward.migration import migrate_database
from pinward.production import create_production_services
from pinward.runtime import Runtime
from tests.support.factories import create_course


@dataclass
class Deployment:
    url: str
    processes: dict[str, ManagedProcess]
    runtime: Runtime


@pytest.fixture(scope="session")
def deployment(tmp_path_factory):
    directory = tmp_path_factory.mktemp("deployment")
    mysql, mysql_url = loopback.create_mysql_server(directory)
    redis, redis_url = loopback.create_redis_server(directory)
    database_url = f"{mysql_url}/pinward"
    environment = loopback.build_production_environment(directory, database_url, redis_url)
    server, url = loopback.create_api_server(directory, environment, process_count=2)
    worker = loopback.create_worker(directory, environment)
    settings = loopback.parse_production_settings(environment)
    with mysql, redis:
        create_database(database_url)
        migrate_database(database_url)
        with server, worker:
            processes = {"server": server, "mysql": mysql, "redis": redis, "worker": worker}
            yield Deployment(
                url, processes, Runtime(settings, create_production_services(settings))
            )


@pytest.fixture(autouse=True)
def restart_killed_processes(deployment):
    """Keep a test that fails in the middle of an outage from failing the next one."""
    yield
    for name in ("mysql", "redis", "server", "worker"):
        deployment.processes[name].start()


@pytest.fixture
def runtime(deployment):
    return deployment.runtime


@pytest.fixture(scope="session")
def course(deployment):
    return create_course(deployment.runtime.storage)


@pytest.fixture
def client(deployment):
    with httpx.Client(base_url=deployment.url, timeout=30, trust_env=False) as client:
        yield client
