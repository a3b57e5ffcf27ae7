"""Invented restaurants, as names and categories by country."""

from dev.backend.demo.specs import CourseSpec
from pinward.courses.models import Course
from pinward.geo.projection import LocalProjection
from pinward.restaurants.schemas import RestaurantDraft
from pinward.restaurants.service import save_restaurant
from pinward.storage import Transaction

RESTAURANTS_BY_COUNTRY = {
    "KR": (
        ("First Tee Haejangguk", "Breakfast soup"),
        ("Old Pine Galbi", "Korean barbecue"),
        ("Grandmother Kim's Tofu", "Soft tofu stew"),
        ("Watermill Makguksu", "Buckwheat noodles"),
        ("Nineteenth Roasters", "Café"),
    ),
    "JP": (("Soba Yamabiko", "Soba"), ("Unagi Kawasemi", "Grilled eel")),
    "TH": (("Khao Soi Mae Bua", "Northern Thai"), ("Rice Barn Kitchen", "Thai")),
    "VN": (("Mì Quảng Cô Ba", "Noodles"), ("Basket Boat Grill", "Seafood")),
    "PH": (("Lola Sela's Sisig", "Kapampangan"), ("Narra Grill", "Barbecue")),
    "GU": (("Red Rice Shack", "Chamorro"), ("Reef Edge Diner", "Burgers")),
    "MP": (("Lagoon Tuna House", "Seafood"), ("Flame Tree Café", "Café")),
    "LA": (("Mekong Laap House", "Lao"), ("Café Dok Champa", "Bakery")),
    "MY": (("Kedai Kopi Kenyalang", "Coffee shop"), ("Jetty Steamboat", "Seafood")),
}


def create_restaurants(transaction: Transaction, spec: CourseSpec, course: Course) -> None:
    rng = spec.create_rng("restaurants")
    for index, (name, category) in enumerate(RESTAURANTS_BY_COUNTRY[spec.country]):
        projection = LocalProjection(spec.location, bearing_deg=rng.uniform(0, 360))
        position = projection.unproject_position(0, rng.uniform(1300, 6000))
        phone = f"+82 31-000-090{index}" if spec.country == "KR" else None
        draft = RestaurantDraft(name=name, category=category, phone=phone, **dict(position))
        save_restaurant(transaction, course, draft)
