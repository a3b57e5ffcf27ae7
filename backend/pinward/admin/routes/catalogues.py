"""Importing a list of courses: upload, check, then save."""

from dataclasses import asdict
from typing import Annotated

from fastapi import APIRouter, Query, Request, Response
from pydantic import Field

from pinward.admin.access import REQUIRE_ADMINISTRATOR, CurrentStaff
from pinward.admin.forms import Form, FormResult, attribute_errors_to
from pinward.admin.i18n import gettext, gettext_noop
from pinward.admin.messages import reword_message
from pinward.admin.pages import ADMIN_PATH, render_page
from pinward.admin.uploads import ImportUpload, StagedUpload, StagedUploadDep
from pinward.courses.plans import MAX_NAME_LENGTH
from pinward.database import generate_id
from pinward.dependencies import RuntimeDep, TransactionDep
from pinward.importers.catalogue.entries import Catalogue
from pinward.importers.catalogue.reader import read_catalogue
from pinward.importers.catalogue.saving import CatalogueOptions, save_catalogue
from pinward.staff.audit import record_audit_entry

MAX_LISTED_ENTRY_COUNT = 50
MAX_LISTED_SKIP_COUNT = 500
IMPORT_SUMMARY = gettext_noop(
    "Imported %(file_name)s: %(added_count)s added, %(updated_count)s updated, "
    "%(unchanged_count)s unchanged"
)

router = APIRouter(prefix="/catalogues", dependencies=[REQUIRE_ADMINISTRATOR])


class CatalogueSource(Form):
    file_name: str = Field(max_length=255)
    country: str
    crs: str | None = None
    encoding: str | None = None
    columns: str = Field(default="", max_length=2000, description="One FIELD=HEADER a line.")


class CatalogueForm(Form):
    attribution: str | None = Field(default=None, max_length=MAX_NAME_LENGTH)
    should_publish: bool = False


def _read_catalogue(content: bytes, source: CatalogueSource) -> Catalogue:
    mappings = [line for line in source.columns.splitlines() if line.strip()]
    return read_catalogue(content, source.country, source.crs, mappings, source.encoding)


@router.post("")
def upload_catalogue(
    path: ImportUpload,
    runtime: RuntimeDep,
    staff: CurrentStaff,
    source: Annotated[CatalogueSource, Query()],
) -> FormResult:
    with attribute_errors_to("file"):
        _read_catalogue(path.read_bytes(), source)
    upload = StagedUpload(runtime, staff, generate_id())
    upload.store_file(path)
    upload.write_options(source)
    return FormResult(location=f"{ADMIN_PATH}/catalogues/{upload.id}")


@router.get("/{upload_id}")
def show_catalogue(request: Request, upload: StagedUploadDep) -> Response:
    source = upload.read_options(CatalogueSource)
    catalogue = _read_catalogue(upload.read_content(), source)
    skipped = catalogue.skipped[:MAX_LISTED_SKIP_COUNT]
    return render_page(
        request,
        "catalogue_preview.html",
        upload_id=upload.id,
        source=source,
        catalogue=catalogue,
        entries=catalogue.entries[:MAX_LISTED_ENTRY_COUNT],
        skip_reasons=[(item.row, reword_message(item.reason)) for item in skipped],
    )


@router.post("/{upload_id}")
def import_catalogue(
    upload: StagedUploadDep, staff: CurrentStaff, transaction: TransactionDep, form: CatalogueForm
) -> FormResult:
    source = upload.read_options(CatalogueSource)
    catalogue = _read_catalogue(upload.read_content(), source)
    options = CatalogueOptions(attribution=form.attribution, should_publish=form.should_publish)
    result = save_catalogue(transaction, catalogue, options)
    values = asdict(result) | {"file_name": source.file_name}
    record_audit_entry(transaction, staff.user, IMPORT_SUMMARY % values)
    transaction.run_after_commit(upload.delete_files)
    location = f"{ADMIN_PATH}/courses?country={catalogue.country}"
    return FormResult(location=location, message=gettext(IMPORT_SUMMARY) % values)
