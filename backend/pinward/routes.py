"""Every router of the server."""

import pinward.auth.router
import pinward.courses.router
import pinward.health
import pinward.pins.router
import pinward.realtime.router
import pinward.users.router

ROUTERS = [
    pinward.auth.router.router,
    pinward.courses.router.router,
    pinward.health.router,
    pinward.pins.router.router,
    pinward.realtime.router.router,
    pinward.users.router.router,
]
