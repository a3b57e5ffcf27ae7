"""Writing and publishing articles."""

from typing import Annotated, Literal

from fastapi import APIRouter, Depends, Request, Response
from markdown_it import MarkdownIt
from pydantic import Field
from sqlalchemy import select
from sqlalchemy.orm import defer

from pinward.admin.access import REQUIRE_ADMINISTRATOR, CurrentStaff
from pinward.admin.forms import (
    Form,
    FormResult,
    LocalTime,
    attribute_errors_to,
    convert_local_time,
    require_revision,
)
from pinward.admin.i18n import gettext
from pinward.admin.pages import ADMIN_PATH, OFFICE_TIME_ZONE, render_page
from pinward.admin.uploads import MAX_PHOTO_BYTES, PhotoUpload
from pinward.articles import editing
from pinward.articles.models import Article
from pinward.articles.schemas import MAX_BODY_LENGTH, ArticleDraft
from pinward.assets.urls import compute_digest
from pinward.dependencies import TransactionDep
from pinward.pagination import DEFAULT_PAGE_SIZE, Cursor, load_newest_first
from pinward.schemas import Schema, Timestamp
from pinward.staff.audit import record_audit_entry
from pinward.storage import Transaction

MARKDOWN = MarkdownIt("js-default")

router = APIRouter(prefix="/articles", dependencies=[REQUIRE_ADMINISTRATOR])


class ArticleForm(ArticleDraft):
    revision: str = ""
    publication: Literal["draft", "published", "scheduled"]
    local_time: LocalTime | None = None
    published_at: Timestamp | None = Field(default=None, description="Set from `publication`.")


class PreviewForm(Form):
    body_markdown: str = Field(max_length=MAX_BODY_LENGTH)


class Preview(Schema):
    html: str


def lock_article(transaction: TransactionDep, article_id: str) -> Article:
    transaction.session.get(Article, article_id, with_for_update=True)
    return editing.load_article(transaction, article_id)


LockedArticle = Annotated[Article, Depends(lock_article)]


def _read_values(article: Article) -> list[object]:
    return [getattr(article, name) for name in ArticleDraft.model_fields]


def _build_draft(transaction: Transaction, form: ArticleForm, article: Article) -> ArticleDraft:
    published_at = None
    if form.publication == "scheduled":
        published_at = convert_local_time("local_time", form.local_time, OFFICE_TIME_ZONE)
    elif form.publication == "published":
        published_at = min(article.published_at or transaction.now, transaction.now)
    return ArticleDraft.model_validate(dict(form) | {"published_at": published_at})


def _render_editor(request: Request, transaction: Transaction, article: Article) -> Response:
    return render_page(
        request,
        "article_editor.html",
        article=article,
        revision=compute_digest(_read_values(article)),
        now=transaction.now,
        max_photo_bytes=MAX_PHOTO_BYTES,
    )


@router.get("")
def list_articles(request: Request, transaction: TransactionDep, cursor: Cursor = None) -> Response:
    statement = select(Article).options(defer(Article.body_markdown))
    sort_columns = (Article.updated_at, Article.id)
    page = load_newest_first(
        transaction.session, statement, sort_columns, cursor, DEFAULT_PAGE_SIZE, lambda row: row
    )
    return render_page(request, "article_list.html", page=page, now=transaction.now)


@router.get("/new")
def show_new_article_form(request: Request, transaction: TransactionDep) -> Response:
    return _render_editor(request, transaction, Article(language="en"))


@router.post("/new")
def create_article(
    staff: CurrentStaff, transaction: TransactionDep, form: ArticleForm
) -> FormResult:
    article = editing.save_article(transaction, _build_draft(transaction, form, Article()))
    record_audit_entry(transaction, staff.user, f"Wrote “{article.title}” ({form.publication})")
    location = f"{ADMIN_PATH}/articles/{article.id}"
    return FormResult(location=location, message=gettext("The article is saved."))


@router.post("/preview")
def render_preview(form: PreviewForm) -> Preview:
    """Raw HTML in the text is escaped, as in the app."""
    return Preview(html=MARKDOWN.render(form.body_markdown))


@router.get("/{article_id}")
def show_article(request: Request, transaction: TransactionDep, article_id: str) -> Response:
    return _render_editor(request, transaction, editing.load_article(transaction, article_id))


@router.post("/{article_id}")
def update_article(
    staff: CurrentStaff, transaction: TransactionDep, article: LockedArticle, form: ArticleForm
) -> FormResult:
    require_revision(form.revision, _read_values(article))
    editing.save_article(transaction, _build_draft(transaction, form, article), article)
    record_audit_entry(transaction, staff.user, f"Edited “{article.title}” ({form.publication})")
    revision = compute_digest(_read_values(article))
    return FormResult(message=gettext("The article is saved."), revision=revision)


@router.post("/{article_id}/image")
def upload_image(
    path: PhotoUpload, staff: CurrentStaff, transaction: TransactionDep, article: LockedArticle
) -> FormResult:
    with attribute_errors_to("file"):
        editing.set_article_image(transaction, article, path.read_bytes())
    record_audit_entry(transaction, staff.user, f"Uploaded a photo for “{article.title}”")
    return FormResult(message=gettext("The photo is saved."))


@router.post("/{article_id}/image/delete")
def delete_image(
    staff: CurrentStaff, transaction: TransactionDep, article: LockedArticle
) -> FormResult:
    editing.set_article_image(transaction, article, None)
    record_audit_entry(transaction, staff.user, f"Removed the photo of “{article.title}”")
    return FormResult(message=gettext("The photo is removed."))


@router.post("/{article_id}/delete")
def delete_article(
    staff: CurrentStaff, transaction: TransactionDep, article: LockedArticle
) -> FormResult:
    editing.delete_article(transaction, article)
    record_audit_entry(transaction, staff.user, f"Deleted “{article.title}”")
    return FormResult(location=f"{ADMIN_PATH}/articles", message=gettext("The article is deleted."))
