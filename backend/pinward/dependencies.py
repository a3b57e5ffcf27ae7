"""FastAPI dependencies that every domain uses."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from fastapi.concurrency import run_in_threadpool
from fastapi.requests import HTTPConnection

from pinward.runtime import Runtime
from pinward.storage import Transaction


async def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


RuntimeDep = Annotated[Runtime, Depends(get_runtime)]


async def open_request_transaction(
    request: Request, runtime: RuntimeDep
) -> AsyncIterator[Transaction]:
    # Requests wait here, not in the thread pool: threads that all wait for a connection would
    # starve the requests that hold one and need a thread to finish.
    async with request.app.state.transaction_slots:
        transaction = Transaction(runtime.storage)
        try:
            yield transaction
        except Exception:
            await run_in_threadpool(transaction.roll_back)
            raise
        await run_in_threadpool(transaction.commit)


# The function scope commits before the response is sent.
TransactionDep = Annotated[Transaction, Depends(open_request_transaction, scope="function")]


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]
