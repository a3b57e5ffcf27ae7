import re
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta


class FakeClock:
    def __init__(self):
        self.now = datetime(2027, 5, 1, 0, 0, tzinfo=UTC)

    def __call__(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)


@dataclass
class SentMail:
    recipient: str
    subject: str
    body: str


class FakeMailer:
    def __init__(self):
        self.messages = []

    def send_mail(self, recipient, subject, body):
        self.messages.append(SentMail(recipient, subject, body))

    def get_latest_code(self):
        return re.search(r"\d{6}", self.messages[-1].body).group()
