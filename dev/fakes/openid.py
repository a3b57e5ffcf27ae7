"""Runs `openid-provider.mts`, and lets a desktop browser finish a login."""

import json
import subprocess
from pathlib import Path

from starlette.datastructures import Headers
from starlette.responses import HTMLResponse
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from pinward.kakao.client import CALLBACK_PATH

SCRIPT_PATH = Path(__file__).with_name("openid-provider.mts")
RETURN_PAGE = "<script>url = {url}; opener ? opener.postMessage(url, '*') : location = url</script>"


class OpenIdProvider:
    """The process ends with `stop`, or when this one does."""

    def __init__(self, public_url: str) -> None:
        self._process = subprocess.Popen(  # noqa: S603
            ["node", "--import", "tsx", SCRIPT_PATH, public_url + CALLBACK_PATH],  # noqa: S607
            cwd=SCRIPT_PATH.parent,
            stdin=subprocess.PIPE,
            stdout=subprocess.PIPE,
        )
        line = self._process.stdout.readline() if self._process.stdout else b""
        if not line:
            raise SystemExit("The OpenID provider did not start. Run `npm ci` first.")
        self.settings: dict[str, str] = json.loads(line)

    def stop(self) -> None:
        self._process.communicate()


class ReturnToOpenerMiddleware:
    """A desktop browser cannot follow `pinward://`, so a page posts that URL to the dev app."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_page(message: Message) -> None:
            if message["type"] == "http.response.start":
                url = json.dumps(Headers(raw=message["headers"]).get("location"))
                await HTMLResponse(RETURN_PAGE.format(url=url))(scope, receive, send)

        await self._app(scope, receive, send_page if scope.get("path") == CALLBACK_PATH else send)
