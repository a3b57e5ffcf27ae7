"""Publishes the articles in `article_texts`, whose first two lines are title and summary."""

from datetime import timedelta
from pathlib import Path
from typing import get_args

from pinward.articles.editing import save_article
from pinward.articles.schemas import ArticleDraft
from pinward.storage import Transaction
from pinward.users.schemas import Locale

TEXT_DIRECTORY = Path(__file__).parent / "article_texts"
SLUGS = (
    "middle-of-the-green",
    "reading-a-slope-map",
    "playing-in-wind",
    "uphill-and-downhill",
    "two-greens",
    "first-winter-trip",
)


def create_articles(transaction: Transaction) -> None:
    for index, slug in enumerate(SLUGS):
        for language in get_args(Locale):
            text = (TEXT_DIRECTORY / language / f"{slug}.md").read_text(encoding="utf-8")
            heading, summary, body = text.split("\n", 2)
            draft = ArticleDraft(
                language=language,
                title=heading.removeprefix("# "),
                summary=summary,
                body_markdown=body,
                published_at=transaction.now - timedelta(days=1 + index * 5),
            )
            save_article(transaction, draft)
