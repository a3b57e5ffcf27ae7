"""Uploads. The request body is the file itself, and the form's other fields are in the query.

A route declares no body, so FastAPI reads none of it before the access and CSRF checks pass.
"""

import shutil
from collections.abc import AsyncIterator
from datetime import timedelta
from pathlib import Path
from typing import Annotated, Any, TypeVar

import aiofiles
from fastapi import Depends, Request
from pydantic import BaseModel
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.requests import empty_send
from starlette.types import Receive, Scope, Send

from pinward.admin.access import CurrentStaff
from pinward.admin.forms import FieldError
from pinward.admin.i18n import gettext
from pinward.database import generate_id
from pinward.dependencies import RuntimeDep
from pinward.errors import NotFoundError
from pinward.geo.rasters.geotiff import MAX_GEOTIFF_BYTES
from pinward.importers.limits import MAX_FILE_BYTES, MEGABYTE
from pinward.runtime import Runtime
from pinward.schemas import Id

UPLOAD_DIRECTORY = "uploads"
MAX_PHOTO_BYTES = 20 * MEGABYTE
MAX_TABLE_BYTES = 1 * MEGABYTE
STAGED_UPLOAD_LIFETIME = timedelta(days=1)

OptionsT = TypeVar("OptionsT", bound=BaseModel)


async def _stream_body(request: Request, path: Path, max_byte_count: int) -> None:
    async def write_body(scope: Scope, receive: Receive, send: Send) -> None:
        async with aiofiles.open(path, "wb") as file:
            async for chunk in request.stream():
                await file.write(chunk)

    # Nested in the application's middleware, this replaces its limit for the one request.
    limited_write = RequestBodyLimitMiddleware(write_body, max_byte_count)
    await limited_write(request.scope, request.receive, empty_send)


def _declare_upload(max_byte_count: int) -> Any:
    async def receive_upload(
        request: Request, runtime: RuntimeDep, staff: CurrentStaff
    ) -> AsyncIterator[Path]:
        path = runtime.storage.media.get_path(f"{UPLOAD_DIRECTORY}/{generate_id()}")
        path.parent.mkdir(parents=True, exist_ok=True)
        try:
            await _stream_body(request, path, max_byte_count)
            if path.stat().st_size == 0:
                raise FieldError("file", gettext("The file is empty."))
            yield path
        finally:
            path.unlink(missing_ok=True)

    return Depends(receive_upload, scope="function")


# Declare these before a transaction, which would otherwise stay open during the transfer.
PhotoUpload = Annotated[Path, _declare_upload(MAX_PHOTO_BYTES)]
TableUpload = Annotated[Path, _declare_upload(MAX_TABLE_BYTES)]
ImportUpload = Annotated[Path, _declare_upload(MAX_FILE_BYTES)]
RasterUpload = Annotated[Path, _declare_upload(MAX_GEOTIFF_BYTES)]


class StagedUpload:
    """A file and its import options, kept between preview and saving for the uploader alone."""

    def __init__(self, runtime: RuntimeDep, staff: CurrentStaff, upload_id: Id) -> None:
        self.id = upload_id
        self._directory = runtime.storage.media.get_path(
            f"{UPLOAD_DIRECTORY}/{staff.user.id}-{upload_id}"
        )

    def store_file(self, path: Path) -> None:
        self._directory.mkdir()
        path.replace(self._directory / "content")

    def write_options(self, options: BaseModel) -> None:
        (self._directory / type(options).__name__).write_bytes(options.model_dump_json().encode())

    def read_options(self, options_type: type[OptionsT]) -> OptionsT:
        return options_type.model_validate_json(self._read_file(options_type.__name__))

    def read_content(self) -> bytes:
        return self._read_file("content")

    def delete_files(self) -> None:
        shutil.rmtree(self._directory, ignore_errors=True)

    def _read_file(self, name: str) -> bytes:
        try:
            return (self._directory / name).read_bytes()
        except FileNotFoundError:
            raise NotFoundError(f"upload {self.id!r} has expired or was imported") from None


StagedUploadDep = Annotated[StagedUpload, Depends()]


def delete_stale_uploads(runtime: Runtime) -> None:
    cutoff = (runtime.storage.clock() - STAGED_UPLOAD_LIFETIME).timestamp()
    for path in runtime.storage.media.get_path(UPLOAD_DIRECTORY).glob("*"):
        if path.stat().st_mtime > cutoff:
            continue
        if path.is_dir():
            shutil.rmtree(path, ignore_errors=True)
        else:
            path.unlink(missing_ok=True)
