"""The API as `npm run dev` and the end-to-end tests serve it."""

from flask_cors import CORS
from flask_openapi import OpenAPI

from dev.server import base_map_routes, purchase_routes
from rollcall import app as production
from rollcall.core.routing import register_routers
from rollcall.sockets.server import attach_socket_server

PREVIEW_ORIGIN = r"^http://(localhost|127\.0\.0\.1):\d+$"


def create_app() -> OpenAPI:
    app = production.create_app()
    register_routers(app, [base_map_routes.router, purchase_routes.router])
    CORS(
        app,
        origins=PREVIEW_ORIGIN,
        expose_headers=["Retry-After", "Content-Disposition"],
        max_age=3600,
    )
    # In production a proxy sends /socket.io to a process of its own.
    attach_socket_server(app, "threading")
    return app
