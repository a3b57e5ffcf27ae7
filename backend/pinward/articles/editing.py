"""Writing articles. Callers check that the user is an administrator."""

import math

from pinward.articles.models import Article
from pinward.articles.schemas import ArticleDraft
from pinward.articles.service import ArticleNotFoundError
from pinward.photos import replace_photo
from pinward.storage import Transaction
from pinward.users.schemas import Locale

CHARACTERS_PER_MINUTE: dict[Locale, int] = {"en": 1000, "ko": 500}


def load_article(transaction: Transaction, article_id: str) -> Article:
    """Load an article, published or not."""
    article = transaction.session.get(Article, article_id)
    if article is None:
        raise ArticleNotFoundError(article_id)
    return article


def save_article(
    transaction: Transaction, draft: ArticleDraft, article: Article | None = None
) -> Article:
    """Store `draft` in `article`, or in a new one. It is visible from `draft.published_at`."""
    article = article or Article()
    for name, value in draft:
        setattr(article, name, value)
    reading_speed = CHARACTERS_PER_MINUTE[draft.language]
    article.reading_minutes = math.ceil(len(draft.body_markdown) / reading_speed)
    article.updated_at = transaction.now
    transaction.session.add(article)
    transaction.session.flush()
    return article


def set_article_image(transaction: Transaction, article: Article, content: bytes | None) -> None:
    """Replace the image with `content`, or remove it when `content` is None."""
    article.image_path = replace_photo(transaction, article.image_path, content)


def delete_article(transaction: Transaction, article: Article) -> None:
    set_article_image(transaction, article, None)
    transaction.session.delete(article)
