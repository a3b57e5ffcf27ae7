"""FastAPI dependencies that every domain uses."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from anyio import CapacityLimiter, to_thread
from fastapi import Depends, Request
from fastapi.concurrency import run_in_threadpool
from fastapi.requests import HTTPConnection

from pinward.errors import UnavailableError
from pinward.runtime import Runtime
from pinward.storage import Transaction

# Shorter than the app's request timeout, so that abandoned requests do not pile up.
SLOT_TIMEOUT_SECONDS = 10
PROVIDER_THREAD_COUNT = 12


async def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


RuntimeDep = Annotated[Runtime, Depends(get_runtime)]


@asynccontextmanager
async def _hold_slot(slots: asyncio.Semaphore) -> AsyncIterator[None]:
    try:
        async with asyncio.timeout(SLOT_TIMEOUT_SECONDS):
            await slots.acquire()
    except TimeoutError:
        raise UnavailableError(f"no transaction could start in {SLOT_TIMEOUT_SECONDS} s") from None
    try:
        yield
    finally:
        slots.release()


async def open_request_transaction(
    request: Request, runtime: RuntimeDep
) -> AsyncIterator[Transaction]:
    # Requests wait here, not in the thread pool: threads that all wait for a connection would
    # starve the requests that hold one and need a thread to finish.
    async with _hold_slot(request.app.state.transaction_slots):
        transaction = Transaction(runtime.storage)
        try:
            yield transaction
        except Exception:
            await run_in_threadpool(transaction.roll_back)
            raise
        await run_in_threadpool(transaction.commit)
    if transaction.commit_callbacks:
        # A slow SMTP or Redis server must hold neither a slot nor one of the shared threads.
        await to_thread.run_sync(transaction.run_commit_callbacks, limiter=CapacityLimiter(1))


# The function scope commits before the response is sent.
TransactionDep = Annotated[Transaction, Depends(open_request_transaction, scope="function")]


async def get_provider_limiter(request: Request) -> CapacityLimiter:
    limiter: CapacityLimiter = request.app.state.provider_thread_limiter
    return limiter


# The threads of the routes that call Kakao or a store. Such a route takes no `TransactionDep`, so
# that a provider's timeouts hold neither a transaction slot nor one of the shared threads.
ProviderLimiter = Annotated[CapacityLimiter, Depends(get_provider_limiter)]


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]
