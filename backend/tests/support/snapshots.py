from sqlalchemy import event

from pinward.database import Base


class DatabaseSnapshot:
    """Restores the rows that the database had when the snapshot was created."""

    def __init__(self, engine):
        self._engine = engine
        self._is_modified = False
        with engine.connect() as connection:
            self._rows_by_table = {
                table: [row._asdict() for row in connection.execute(table.select())]
                for table in Base.metadata.sorted_tables
            }
            self._checksums = self._compute_checksums(connection)
        event.listen(engine, "before_cursor_execute", self._record_statement)

    def restore_rows(self):
        if not self._is_modified:
            return
        with self._engine.begin() as connection:
            connection.exec_driver_sql("SET foreign_key_checks = 0")
            checksums = self._compute_checksums(connection)
            for table, rows in self._rows_by_table.items():
                if checksums[table] != self._checksums[table]:
                    connection.execute(table.delete())
                    if rows:
                        connection.execute(table.insert(), rows)
            connection.exec_driver_sql("SET foreign_key_checks = 1")
        self._is_modified = False

    def _compute_checksums(self, connection):
        names = ", ".join(f"`{table.name}`" for table in self._rows_by_table)
        rows = connection.exec_driver_sql(f"CHECKSUM TABLE {names}")
        return {table: row[1] for table, row in zip(self._rows_by_table, rows, strict=True)}

    def _record_statement(self, connection, cursor, statement, *_):
        self._is_modified |= not statement.startswith("SELECT")
