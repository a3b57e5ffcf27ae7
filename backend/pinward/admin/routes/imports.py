"""Importing course geometry: upload, preview and correct, then save."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import APIRouter, Depends, Query, Request, Response
from pydantic import Field

from pinward.admin.access import REQUIRE_ADMINISTRATOR, CurrentStaff, lock_staff_course
from pinward.admin.course_details import get_country_names
from pinward.admin.forms import FieldError, Form, FormResult, attribute_errors_to
from pinward.admin.i18n import gettext, ngettext
from pinward.admin.import_preview import build_preview_map
from pinward.admin.messages import reword_message
from pinward.admin.pages import ADMIN_PATH, render_page
from pinward.admin.uploads import ImportUpload, StagedUpload, StagedUploadDep
from pinward.courses.models import Course
from pinward.courses.plans import MAX_PAR, MIN_PAR, CoursePlan
from pinward.courses.service import load_course
from pinward.database import generate_id
from pinward.dependencies import RuntimeDep, TransactionDep
from pinward.importers.course.assignments import HoleAssignment
from pinward.importers.course.plans import CourseImport, CourseOptions, build_course_plans
from pinward.importers.course.saving import Attachments, save_imported_plans, save_plan_in_course
from pinward.importers.course.survey import Survey, survey_course_file
from pinward.importers.errors import ImportFileError
from pinward.importers.identity import are_near
from pinward.importers.limits import MAX_FILE_BYTES, MAX_HOLE_COUNT
from pinward.staff.audit import record_audit_entry

router = APIRouter(prefix="/imports")


class Corrections(Form):
    holes: list[HoleAssignment] = Field(default=[], max_length=MAX_HOLE_COUNT)
    course: str | None = None
    country: str | None = None


class ImportDraft(Form):
    file_name: str
    # None lets each course of the file find its earlier import, or become a new draft.
    course_id: str | None
    corrections: Corrections = Corrections()


@dataclass(frozen=True)
class StagedImport:
    upload: StagedUpload
    draft: ImportDraft
    survey: Survey


async def require_target_access(staff: CurrentStaff, course_id: str | None = None) -> None:
    staff.require_access(course_id)


def load_staged_import(staff: CurrentStaff, upload: StagedUploadDep) -> StagedImport:
    draft = upload.read_options(ImportDraft)
    staff.require_access(draft.course_id)
    return StagedImport(upload, draft, survey_course_file(upload.read_content(), draft.file_name))


StagedImportDep = Annotated[StagedImport, Depends(load_staged_import)]


def _build_plans(survey: Survey, corrections: Corrections, is_dry_run: bool) -> CourseImport:
    options = CourseOptions(
        course=corrections.course, country=corrections.country, is_dry_run=is_dry_run
    )
    return build_course_plans(survey, options, corrections.holes)


def _select_plan(plans: list[CoursePlan], course: Course) -> CoursePlan:
    if len(plans) > 1:
        message = gettext("The file has several courses. Choose the one for %(course)s.")
        raise FieldError("course", message % {"course": course.name})
    if course.has_location and not are_near(course.location, plans[0].location):
        message = gettext("The file shows a place far from %(course)s.")
        raise ImportFileError(message % {"course": course.name})
    return plans[0]


@router.get("", dependencies=[REQUIRE_ADMINISTRATOR])
def show_import_forms(request: Request) -> Response:
    return render_page(
        request, "imports.html", max_file_bytes=MAX_FILE_BYTES, country_names=get_country_names()
    )


@router.post("", dependencies=[Depends(require_target_access)])
def upload_geometry(
    path: ImportUpload,
    runtime: RuntimeDep,
    staff: CurrentStaff,
    file_name: Annotated[str, Query(max_length=255)],
    course_id: str | None = None,
) -> FormResult:
    draft = ImportDraft(file_name=file_name, course_id=course_id)
    if course_id is not None:
        with runtime.storage.open_transaction() as transaction:
            draft.corrections = Corrections(country=load_course(transaction, course_id).country)
    with attribute_errors_to("file"):
        survey = survey_course_file(path.read_bytes(), file_name)
        # A file whose holes are all skipped still opens, so that staff can assign them.
        if survey.courses or not survey.holes:
            _build_plans(survey, draft.corrections, is_dry_run=True)
    upload = StagedUpload(runtime, staff, generate_id())
    upload.store_file(path)
    upload.write_options(draft)
    return FormResult(location=f"{ADMIN_PATH}/imports/{upload.id}")


@router.get("/{upload_id}")
def show_preview(
    request: Request, staged: StagedImportDep, transaction: TransactionDep
) -> Response:
    draft, survey = staged.draft, staged.survey
    try:
        result = _build_plans(survey, draft.corrections, is_dry_run=True)
    except ImportFileError as error:
        result = CourseImport(plans=[], warnings=[str(error)])
    preview = build_preview_map(survey, result.plans, draft.corrections.holes)
    course_names = [hole.assignment.course for hole in preview.holes]
    course_names += [plan.name for plan in result.plans]
    return render_page(
        request,
        "import_preview.html",
        upload_id=staged.upload.id,
        draft=draft,
        target=draft.course_id and load_course(transaction, draft.course_id),
        plans=result.plans,
        warnings=[reword_message(warning) for warning in result.warnings],
        preview=preview,
        course_names={name: name for name in course_names if name},
        country_names=get_country_names(),
        pars=range(MIN_PAR, MAX_PAR + 1),
    )


@router.post("/{upload_id}/preview")
def update_preview(staged: StagedImportDep, corrections: Corrections) -> FormResult:
    _build_plans(staged.survey, corrections, is_dry_run=True)
    staged.upload.write_options(staged.draft.model_copy(update={"corrections": corrections}))
    return FormResult(message=gettext("The preview is updated. Nothing is saved yet."))


@router.post("/{upload_id}")
def save_import(
    staged: StagedImportDep,
    staff: CurrentStaff,
    transaction: TransactionDep,
    corrections: Corrections,
) -> FormResult:
    plans = _build_plans(staged.survey, corrections, is_dry_run=False).plans
    if staged.draft.course_id is None:
        courses = save_imported_plans(transaction, plans, CourseOptions(), Attachments())
    else:
        target = lock_staff_course(transaction, staff, staged.draft.course_id)
        plan = _select_plan(plans, target)
        courses = [save_plan_in_course(transaction, plan, CourseOptions(), target)]
    for course in courses:
        summary = f"Imported holes from {staged.draft.file_name}"
        record_audit_entry(transaction, staff.user, summary, course.id)
    transaction.run_after_commit(staged.upload.delete_files)
    path = f"/courses/{courses[0].id}/map" if len(courses) == 1 else "/courses?status=draft"
    message = ngettext("Imported %(num)s course.", "Imported %(num)s courses.", len(courses))
    return FormResult(location=ADMIN_PATH + path, message=message % {"num": len(courses)})
