"""Record when a course was unpublished"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column("courses", sa.Column("unpublished_at", mysql.DATETIME(fsp=6), nullable=True))
    op.execute(
        "UPDATE courses SET unpublished_at = ("
        "SELECT MAX(created_at) FROM audit_entries"
        " WHERE course_id = courses.id AND summary = 'Unpublished the course')"
    )
