"""An SMTP server on loopback that keeps its messages in memory."""

import email
import email.policy
import re
import socketserver
import threading
from collections import deque

from fastapi import APIRouter

from pinward.errors import NotFoundError
from pinward.schemas import Schema

MAX_MESSAGE_COUNT = 1000


class InboxMessage(Schema):
    email: str
    subject: str
    body: str
    code: str | None


class SmtpInbox(socketserver.ThreadingTCPServer):
    daemon_threads = True

    def __init__(self) -> None:
        super().__init__(("127.0.0.1", 0), _SmtpHandler)
        self.port = self.server_address[1]
        self.messages: deque[InboxMessage] = deque(maxlen=MAX_MESSAGE_COUNT)
        threading.Thread(target=self.serve_forever, daemon=True).start()

    def store_message(self, content: bytes) -> None:
        message = email.message_from_bytes(content, policy=email.policy.default)
        body = message.get_content()
        code = re.search(r"[0-9]{6}", body)
        self.messages.append(
            InboxMessage(
                email=str(message["To"]),
                subject=str(message["Subject"]),
                body=body,
                code=code.group() if code else None,
            )
        )


class _SmtpHandler(socketserver.StreamRequestHandler):
    server: SmtpInbox

    def handle(self) -> None:
        self.wfile.write(b"220 Pinward development inbox\r\n")
        for line in self.rfile:
            command = line[:4].upper()
            if command == b"QUIT":
                self.wfile.write(b"221 Closing\r\n")
                return
            if command == b"DATA":
                self.wfile.write(b"354 End with a full stop\r\n")
                self.server.store_message(self._read_content())
            self.wfile.write(b"250 OK\r\n")

    def _read_content(self) -> bytes:
        lines = []
        for line in self.rfile:
            if line == b".\r\n":
                break
            lines.append(line.removeprefix(b"."))
        return b"".join(lines)


def create_inbox_router(inbox: SmtpInbox) -> APIRouter:
    router = APIRouter(include_in_schema=False)

    @router.get("/dev/inbox/latest")
    def get_latest_message(email: str | None = None) -> InboxMessage:
        for message in reversed(inbox.messages.copy()):
            if email is None or message.email == email.strip().lower():
                return message
        raise NotFoundError("the inbox has no message for email")

    return router
