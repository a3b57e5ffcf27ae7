"""Transactions over the database, with the side effects that follow their outcome."""

import json
from collections.abc import Callable, Iterator
from contextlib import contextmanager

from sqlalchemy import URL, Engine, create_engine, make_url
from sqlalchemy.event import listen
from sqlalchemy.orm import Session

from pinward.clock import Clock, get_utc_now
from pinward.media import MediaStore
from pinward.realtime.bus import Envelope, EventBus, InProcessEventBus
from pinward.realtime.schemas import Event
from pinward.search.revisions import invalidate_on_course_change
from pinward.settings import StorageSettings

POOL_SIZE = 16
CONNECT_TIMEOUT_SECONDS = 5
# Without it, a connection to a host that has vanished would hold its request indefinitely.
QUERY_TIMEOUT_SECONDS = 30

listen(Session, "after_flush", invalidate_on_course_change)


def create_database_engine(
    database_url: str | URL, query_timeout_seconds: float | None = None
) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="mysql+pymysql"),
        connect_args={
            "charset": "utf8mb4",
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "read_timeout": query_timeout_seconds,
            "write_timeout": query_timeout_seconds,
        },
        # A read that follows SELECT ... FOR UPDATE must see the previous lock holder's writes.
        isolation_level="READ COMMITTED",
        pool_size=POOL_SIZE,
        # Rate limits, sockets and background tasks connect beside a request's transaction.
        max_overflow=2 * POOL_SIZE,
        pool_pre_ping=True,
        hide_parameters=True,
        # MariaDB stores JSON as text, in which a search would not match escaped characters.
        json_serializer=lambda value: json.dumps(value, ensure_ascii=False),
    )


class Storage:
    """The database and media directory, shared by every transaction of a process."""

    def __init__(
        self,
        settings: StorageSettings,
        clock: Clock = get_utc_now,
        event_bus: EventBus | None = None,
    ) -> None:
        self.engine = create_database_engine(str(settings.database_url), QUERY_TIMEOUT_SECONDS)
        self.media = MediaStore(settings.media_directory)
        self.clock = clock
        self.event_bus = event_bus or InProcessEventBus()

    @contextmanager
    def open_transaction(self) -> Iterator["Transaction"]:
        """Commit on leaving the block, or roll back on an exception."""
        transaction = Transaction(self)
        try:
            yield transaction
        except BaseException:
            transaction.roll_back()
            raise
        transaction.commit()
        transaction.run_commit_callbacks()


class Transaction:
    """One request, job step or command. Service functions take it and never commit."""

    def __init__(self, storage: Storage) -> None:
        self.storage = storage
        self.session = Session(storage.engine, expire_on_commit=False)
        self.media = storage.media
        self.now = storage.clock()
        self.commit_callbacks: list[Callable[[], object]] = []
        self._rollback_callbacks: list[Callable[[], object]] = []

    def run_after_commit(self, callback: Callable[[], object]) -> None:
        self.commit_callbacks.append(callback)

    def run_after_rollback(self, callback: Callable[[], object]) -> None:
        self._rollback_callbacks.append(callback)

    def publish_event(self, event: Event) -> None:
        """After the commit, send `event` to its topic's subscribers."""
        envelope = Envelope(topic=event.topic, payload=event.model_dump_json())
        self.run_after_commit(lambda: self.storage.event_bus.publish_envelope(envelope))

    def commit(self) -> None:
        try:
            self.session.commit()
        except BaseException:
            self.roll_back()
            raise
        self.session.close()

    def run_commit_callbacks(self) -> None:
        for callback in self.commit_callbacks:
            callback()

    def roll_back(self) -> None:
        self.session.close()
        for callback in self._rollback_callbacks:
            callback()
