"""Loads all demo data into an empty database."""

from dev.backend.demo.articles import create_articles
from dev.backend.demo.catalogue import COURSES, PINE_LAKE
from dev.backend.demo.clubs import create_clubs
from dev.backend.demo.courses import create_course
from dev.backend.demo.pins import publish_demo_pins
from dev.backend.demo.restaurants import create_restaurants
from dev.backend.demo.reviews import create_reviewers, create_reviews
from dev.backend.demo.season import create_season
from pinward.storage import Transaction
from pinward.users.models import User


def load_demo_data(transaction: Transaction, staff: User, regular_golfer: User) -> None:
    reviewers = create_reviewers(transaction)
    courses = {spec.source_key: create_course(transaction, spec) for spec in COURSES}
    for spec in COURSES:
        course = courses[spec.source_key]
        create_reviews(transaction, spec, course, reviewers)
        if spec.design:
            create_restaurants(transaction, spec, course)
        if spec is PINE_LAKE:
            publish_demo_pins(transaction, staff, course, spec.create_rng("pins"))
    create_articles(transaction, courses)
    create_season(transaction, regular_golfer, courses)
    create_clubs(transaction, regular_golfer)
