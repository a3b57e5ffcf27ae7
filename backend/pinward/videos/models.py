from datetime import datetime

from sqlalchemy import ForeignKeyConstraint, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from pinward.assets.urls import DIGEST_LENGTH
from pinward.database import ID_TYPE, Base, PrimaryId, PydanticJson
from pinward.videos.schemas import VideoOptions, VideoState

VIDEO_DIRECTORY = "videos"


class VideoExport(Base):
    """A job and its result. The row is deleted with the player's card, so with the round and
    with the account."""

    __tablename__ = "video_exports"
    __table_args__ = (
        ForeignKeyConstraint(
            ["round_id", "player_id"],
            ["round_players.round_id", "round_players.id"],
            ondelete="CASCADE",
        ),
        Index(None, "state", "claimable_at"),
    )

    id: Mapped[PrimaryId]
    round_id: Mapped[str] = mapped_column(ID_TYPE)
    player_id: Mapped[str] = mapped_column(ID_TYPE)
    options: Mapped[VideoOptions] = mapped_column(PydanticJson(VideoOptions))
    storyboard_digest: Mapped[str] = mapped_column(String(DIGEST_LENGTH))
    state: Mapped[VideoState] = mapped_column(String(16), default="queued")
    progress: Mapped[float] = mapped_column(default=0)
    attempt_count: Mapped[int] = mapped_column(default=0)
    # A rendering worker keeps moving this forward; if it dies, another takes over at this time.
    claimable_at: Mapped[datetime]
    expires_at: Mapped[datetime] = mapped_column(index=True)

    @property
    def path(self) -> str:
        """Each attempt has its own file, so that a stalled worker cannot damage a later one."""
        return f"{VIDEO_DIRECTORY}/{self.id}-{self.attempt_count}.mp4"
