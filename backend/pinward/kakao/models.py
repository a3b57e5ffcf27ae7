from datetime import datetime

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from pinward.database import Base
from pinward.kakao.schemas import CODE_CHALLENGE_LENGTH
from pinward.users.schemas import Locale

MAX_SUBJECT_LENGTH = 255


class ExternalIdentity(Base):
    """Links an OpenID provider's subject to an account."""

    __tablename__ = "external_identities"

    provider: Mapped[str] = mapped_column(String(16), primary_key=True)
    subject: Mapped[str] = mapped_column(String(MAX_SUBJECT_LENGTH), primary_key=True)
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)


class KakaoLogin(Base):
    """A login in progress. There are two PKCE pairs: app to server, and server to Kakao."""

    __tablename__ = "kakao_logins"

    state: Mapped[str] = mapped_column(String(64), primary_key=True)
    nonce: Mapped[str] = mapped_column(String(64))
    provider_code_verifier: Mapped[str] = mapped_column(String(128))
    app_code_challenge: Mapped[str] = mapped_column(String(CODE_CHALLENGE_LENGTH))
    locale: Mapped[Locale] = mapped_column(String(8))
    expires_at: Mapped[datetime] = mapped_column(index=True)

    # Set once Kakao has identified the user.
    subject: Mapped[str | None] = mapped_column(String(MAX_SUBJECT_LENGTH))
    app_code_hash: Mapped[str | None] = mapped_column(String(64), unique=True)


class PendingUnlink(Base):
    """The subject of a deleted account, kept until Kakao has unlinked it."""

    __tablename__ = "pending_unlinks"

    subject: Mapped[str] = mapped_column(String(MAX_SUBJECT_LENGTH), primary_key=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)
