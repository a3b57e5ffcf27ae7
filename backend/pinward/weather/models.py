from datetime import datetime

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from pinward.database import Base
from pinward.weather.schemas import Condition


class Forecast(Base):
    """The refresh state of one course's slots."""

    __tablename__ = "forecasts"

    course_id: Mapped[str] = mapped_column(
        ForeignKey("courses.id", ondelete="CASCADE"), primary_key=True
    )
    viewed_at: Mapped[datetime | None] = mapped_column(index=True)
    attempted_at: Mapped[datetime | None]
    fetched_at: Mapped[datetime | None]


class ForecastSlot(Base):
    __tablename__ = "weather_slots"

    course_id: Mapped[str] = mapped_column(
        ForeignKey("courses.id", ondelete="CASCADE"), primary_key=True
    )
    time: Mapped[datetime] = mapped_column(primary_key=True)
    temp_c: Mapped[float]
    wind_ms: Mapped[float]
    wind_dir_deg: Mapped[int]
    rain_pct: Mapped[int | None]
    condition: Mapped[Condition | None] = mapped_column(String(16))
