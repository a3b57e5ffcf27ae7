"""Reading published articles."""

from sqlalchemy import Select, select
from sqlalchemy.orm import defer

from pinward.articles.models import Article
from pinward.articles.schemas import ArticleDetail, ArticleSummary
from pinward.errors import NotFoundError
from pinward.media import get_public_url
from pinward.pagination import load_newest_first
from pinward.schemas import Page
from pinward.storage import Transaction
from pinward.users.schemas import Locale


class ArticleNotFoundError(NotFoundError):
    def __init__(self, article_id: str) -> None:
        super().__init__(f"no article has the id {article_id!r}")


def list_published_articles(
    transaction: Transaction, language: Locale | None, cursor: str | None, limit: int
) -> Page[ArticleSummary]:
    statement = _select_published(transaction).options(defer(Article.body_markdown))
    if language is not None:
        statement = statement.where(Article.language == language)
    sort_columns = (Article.published_at, Article.id)
    return load_newest_first(
        transaction.session, statement, sort_columns, cursor, limit, _build_summary
    )


def get_published_article(transaction: Transaction, article_id: str) -> ArticleDetail:
    statement = _select_published(transaction).where(Article.id == article_id)
    article = transaction.session.scalar(statement)
    if article is None:
        raise ArticleNotFoundError(article_id)
    return ArticleDetail(**dict(_build_summary(article)), body_markdown=article.body_markdown)


def _select_published(transaction: Transaction) -> Select[tuple[Article]]:
    return select(Article).where(Article.published_at <= transaction.now)


def _build_summary(article: Article) -> ArticleSummary:
    return ArticleSummary(
        id=article.id,
        title=article.title,
        summary=article.summary,
        image_url=article.image_path and get_public_url(article.image_path),
        reading_minutes=article.reading_minutes,
        published_at=article.published_at,
    )
