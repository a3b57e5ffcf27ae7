"""Runs the app's own queue, socket and pin code, in Jest, against the deployment."""

import json
import os
import subprocess
from http.server import BaseHTTPRequestHandler, HTTPServer
from pathlib import Path
from threading import Thread

import pytest

from dev.backend.processes import HOST

pytestmark = pytest.mark.outage

MOBILE_DIRECTORY = Path(__file__).parents[3] / "mobile"


@pytest.fixture
def control_url(deployment):
    """POST /<process>/kill and POST /<process>/start answer when they are done."""

    class ControlHandler(BaseHTTPRequestHandler):
        def do_POST(self):
            _, name, action = self.path.split("/")
            process = deployment.processes[name]
            {"kill": process.kill, "start": process.start}[action]()
            self.send_response(204)
            self.end_headers()

    with HTTPServer((HOST, 0), ControlHandler) as server:
        Thread(target=server.serve_forever).start()
        yield f"http://{HOST}:{server.server_port}"
        server.shutdown()


def test_app_loses_no_write_and_no_pin_while_each_process_is_killed(
    deployment, control_url, course, golfer, administrator
):
    setup = {
        "apiUrl": deployment.url,
        "controlUrl": control_url,
        "courseId": course.id,
        "greenCentre": course.layouts[0].holes[0].geometry.greens[0].centre.model_dump(),
        "golferToken": golfer.token,
        "staffToken": administrator.token,
    }

    subprocess.run(
        ["npx", "jest", "--runInBand", "--selectProjects=ios", "--testMatch=**/*.outage-test.ts"],
        cwd=MOBILE_DIRECTORY,
        env=os.environ | {"OUTAGE_TEST_SETUP": json.dumps(setup)},
        check=True,
    )
