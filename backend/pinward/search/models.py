from sqlalchemy.orm import Mapped, mapped_column

from pinward.database import ID_TYPE, Base


class SearchRevision(Base):
    """A single row whose `token` changes whenever the search index becomes out of date."""

    __tablename__ = "search_revisions"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    token: Mapped[str] = mapped_column(ID_TYPE)
