"""Every router of the server."""

import pinward.accounts.router
import pinward.articles.router
import pinward.assets.router
import pinward.auth.router
import pinward.clubs.router
import pinward.courses.router
import pinward.favourites.router
import pinward.health
import pinward.history.router
import pinward.invitations.router
import pinward.kakao.router
import pinward.passes.router
import pinward.pins.router
import pinward.realtime.router
import pinward.restaurants.router
import pinward.reviews.router
import pinward.rounds.router
import pinward.search.router
import pinward.support.router
import pinward.users.router
import pinward.videos.router
import pinward.weather.router

# Routers are matched in turn, so the five busiest come first.
ROUTERS = [
    pinward.rounds.router.router,
    pinward.search.router.router,
    pinward.courses.router.router,
    pinward.history.router.router,
    pinward.pins.router.router,
    pinward.accounts.router.router,
    pinward.articles.router.router,
    pinward.assets.router.router,
    pinward.auth.router.router,
    pinward.clubs.router.router,
    pinward.favourites.router.router,
    pinward.health.router,
    pinward.invitations.router.router,
    pinward.kakao.router.router,
    pinward.passes.router.router,
    pinward.realtime.router.router,
    pinward.restaurants.router.router,
    pinward.reviews.router.router,
    pinward.support.router.router,
    pinward.users.router.router,
    pinward.videos.router.router,
    pinward.weather.router.router,
]
