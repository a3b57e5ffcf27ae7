from fastapi import APIRouter

from pinward.articles import service
from pinward.articles.schemas import ArticleDetail, ArticleSummary
from pinward.auth.dependencies import REQUIRE_SIGN_IN
from pinward.dependencies import TransactionDep
from pinward.pagination import DEFAULT_PAGE_SIZE, Cursor, PageSize
from pinward.schemas import Page
from pinward.users.schemas import Locale

router = APIRouter(prefix="/articles", tags=["articles"], dependencies=[REQUIRE_SIGN_IN])


@router.get("")
def list_articles(
    transaction: TransactionDep,
    language: Locale | None = None,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[ArticleSummary]:
    return service.list_published_articles(transaction, language, cursor, limit)


@router.get("/{article_id}")
def get_article(transaction: TransactionDep, article_id: str) -> ArticleDetail:
    return service.get_published_article(transaction, article_id)
