"""Publishes the articles in `article_texts`, whose first two paragraphs are title and summary."""

import io
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import timedelta
from pathlib import Path
from typing import get_args

import numpy as np

from dev.backend.demo.catalogue import GRANITE_RIDGE, PINE_LAKE
from dev.backend.demo.specs import CourseSpec
from pinward.articles.editing import save_article, set_article_image
from pinward.articles.schemas import ArticleDraft
from pinward.courses.models import Course
from pinward.geo.frames import build_frame
from pinward.geo.projection import LocalProjection, measure_bearing_deg
from pinward.rendering.map_image import CourseMap, draw_map
from pinward.storage import Transaction
from pinward.users.schemas import Locale

TEXT_DIRECTORY = Path(__file__).parent / "article_texts"
IMAGE_SIZE = (900, 560)


@dataclass(frozen=True)
class ArticleSpec:
    """The image shows `width_m` of a hole of the first layout, turned by `rotation_deg`."""

    slug: str
    course: CourseSpec
    hole_number: int
    width_m: float
    rotation_deg: float
    short_of_green_m: float = 0


ARTICLES = (
    ArticleSpec("middle-of-the-green", PINE_LAKE, 4, 115, -60, short_of_green_m=14),
    ArticleSpec("reading-a-slope-map", PINE_LAKE, 2, 72, 10),
    ArticleSpec("playing-in-wind", PINE_LAKE, 6, 180, -100, short_of_green_m=42),
    ArticleSpec("uphill-and-downhill", PINE_LAKE, 1, 270, -80, short_of_green_m=95),
    ArticleSpec("two-greens", GRANITE_RIDGE, 1, 125, 0, short_of_green_m=10),
    ArticleSpec("first-winter-trip", GRANITE_RIDGE, 3, 200, 105, short_of_green_m=45),
)


def create_articles(transaction: Transaction, courses: Mapping[str, Course]) -> None:
    """`courses` is keyed by source key."""
    for index, spec in enumerate(ARTICLES):
        image = _draw_image(spec, courses[spec.course.source_key])
        for language in get_args(Locale):
            text = (TEXT_DIRECTORY / language / f"{spec.slug}.md").read_text(encoding="utf-8")
            heading, summary, body = text.split("\n\n", 2)
            draft = ArticleDraft(
                language=language,
                title=heading.removeprefix("# "),
                summary=summary,
                body_markdown=body,
                published_at=transaction.now - timedelta(days=1 + index * 5),
            )
            set_article_image(transaction, save_article(transaction, draft), image)


def _draw_image(spec: ArticleSpec, course: Course) -> bytes:
    holes = [hole.geometry for hole in course.layouts[0].holes if hole.geometry]
    *_, approach, green = holes[spec.hole_number - 1].line_of_play
    bearing_deg = measure_bearing_deg(approach, green)
    centre = LocalProjection(green, bearing_deg).unproject_position(0, -spec.short_of_green_m)
    half_size_m = np.array(IMAGE_SIZE) / IMAGE_SIZE[0] * spec.width_m / 2
    bounds = np.concatenate([-half_size_m, half_size_m])
    frame = build_frame(centre, (bearing_deg + spec.rotation_deg) % 360, bounds)
    course_map = CourseMap(spec.course.location, course.scenery, holes, terrain=None)
    output = io.BytesIO()
    draw_map(course_map, frame, IMAGE_SIZE).save(output, "JPEG", quality=95)
    return output.getvalue()
