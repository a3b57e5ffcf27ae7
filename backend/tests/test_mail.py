import pytest

from dev.fakes.inbox import SmtpInbox
from pinward.mail import MailUnavailableError, SmtpMailer


@pytest.fixture
def inbox(settings):
    with SmtpInbox() as inbox:
        settings.smtp_port = inbox.port
        yield inbox
        inbox.shutdown()


def test_korean_mail_arrives_unchanged_over_smtp(settings, inbox):
    settings.smtp_security = "none"

    SmtpMailer(settings).send_mail("minji@example.com", "인증번호", "123456입니다.\n")

    assert (inbox.messages[0].subject, inbox.messages[0].body.strip()) == (
        "인증번호",
        "123456입니다.",
    )


def test_mail_is_not_sent_unencrypted_when_starttls_is_missing(settings, inbox):
    with pytest.raises(MailUnavailableError):
        SmtpMailer(settings).send_mail("minji@example.com", "Code", "123456")

    assert not inbox.messages
