from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from pinward.clubs.schemas import ClubId
from pinward.database import Base


class Club(Base):
    __tablename__ = "clubs"

    user_id: Mapped[str] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[ClubId] = mapped_column(String(8), primary_key=True)
    typed_distance_m: Mapped[float]
