import json

import pytest
from fastapi.testclient import TestClient
from pydantic import MySQLDsn

from dev.backend.processes import find_free_port
from pinward.app import create_app
from pinward.logs import configure_logging
from pinward.settings import ProductionSettings, load_settings


def test_health_is_ok_with_a_database(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_health_is_503_without_a_database(settings, services):
    settings.database_url = MySQLDsn(f"mysql+pymysql://root@127.0.0.1:{find_free_port()}/pinward")

    with TestClient(create_app(settings, services)) as client:
        response = client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")


def test_request_log_holds_the_route_and_no_query_or_token(client, golfer, capsys):
    configure_logging()

    client.get("/courses?lat=37.123456&lng=127.654321", headers=golfer.headers)

    entry = json.loads(capsys.readouterr().out.splitlines()[-1])
    assert entry["route"] == "/courses"
    assert set(entry) == {"event", "level", "timestamp", "method", "route", "status", "duration_ms"}


def test_production_names_each_missing_setting(monkeypatch, tmp_path):
    monkeypatch.chdir(tmp_path)
    monkeypatch.setattr("os.environ", {})

    with pytest.raises(SystemExit) as stopped:
        load_settings(ProductionSettings)

    names = [line.split(":")[0].strip() for line in str(stopped.value).splitlines()[1:]]
    assert {"DATABASE_URL", "REDIS_URL", "SESSION_SECRET", "SMTP_HOST"} <= set(names)
