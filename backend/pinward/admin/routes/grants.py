"""Granting and revoking staff access."""

from fastapi import APIRouter, Request, Response

from pinward.admin.access import REQUIRE_ADMINISTRATOR, CurrentStaff
from pinward.admin.forms import Form, FormResult
from pinward.admin.i18n import gettext
from pinward.admin.pages import render_page
from pinward.dependencies import TransactionDep
from pinward.errors import ConflictError, NotFoundError
from pinward.staff.audit import record_audit_entry
from pinward.staff.models import StaffGrant
from pinward.staff.service import grant_staff_access, list_grants
from pinward.users.schemas import Email
from pinward.users.service import get_or_create_user

router = APIRouter(prefix="/staff", dependencies=[REQUIRE_ADMINISTRATOR])


class GrantForm(Form):
    email: Email
    # Required, so that leaving it out cannot create an administrator.
    course_id: str | None


def _get_role_name(course_id: str | None) -> str:
    return "administrator" if course_id is None else "operator"


@router.get("")
def show_grants(request: Request, transaction: TransactionDep) -> Response:
    return render_page(request, "staff.html", grants=list_grants(transaction))


@router.post("")
def create_grant(staff: CurrentStaff, transaction: TransactionDep, form: GrantForm) -> FormResult:
    user = get_or_create_user(transaction, form.email)
    grant_staff_access(transaction, user, form.course_id)
    role = _get_role_name(form.course_id)
    record_audit_entry(transaction, staff.user, f"Granted {role} access", form.course_id, user.id)
    if form.course_id is None:
        message = gettext("%(email)s is now an administrator.")
    else:
        message = gettext("%(email)s is now an operator.")
    return FormResult(message=message % {"email": form.email})


@router.post("/{grant_id}/revoke")
def revoke_grant(staff: CurrentStaff, transaction: TransactionDep, grant_id: str) -> FormResult:
    grant = transaction.session.get(StaffGrant, grant_id)
    if grant is None:
        raise NotFoundError(f"no grant has the id {grant_id!r}")
    if grant.user_id == staff.user.id and grant.course_id is None:
        raise ConflictError(gettext("Another administrator must revoke your own access."))
    transaction.session.delete(grant)
    summary = f"Revoked {_get_role_name(grant.course_id)} access"
    record_audit_entry(transaction, staff.user, summary, grant.course_id, grant.user_id)
    return FormResult(message=gettext("The access is revoked."))
