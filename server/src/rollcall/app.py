"""The Flask application factory."""

from flask_compress import Compress
from flask_openapi import OpenAPI
from werkzeug.middleware.proxy_fix import ProxyFix

from rollcall.accounts.authentication import authenticate_request
from rollcall.accounts.provider import init_provider
from rollcall.core.database import init_database
from rollcall.core.errors import build_validation_response, init_error_handlers
from rollcall.core.jobs import init_celery
from rollcall.core.json_provider import DepthLimitedJsonProvider
from rollcall.core.rate_limits import init_rate_limits
from rollcall.core.request_log import init_request_log
from rollcall.core.routing import apply_route_options, register_routers
from rollcall.core.settings import Settings
from rollcall.core.storage import init_storage
from rollcall.features import import_feature_modules
from rollcall.mail.smtp import init_mail
from rollcall.models.base import load_metadata
from rollcall.realtime.events import init_event_publisher
from rollcall.sessions.auto_close import close_overdue_session_of_viewer

MAX_BODY_BYTES = 64 * 1024


def create_app(settings: Settings | None = None) -> OpenAPI:
    settings = settings or Settings()
    app = OpenAPI(
        "rollcall",
        static_folder=None,
        doc_ui=False,
        validation_error_callback=build_validation_response,
    )
    app.json = DepthLimitedJsonProvider(app)
    app.config.update(
        SETTINGS=settings,
        MAX_CONTENT_LENGTH=MAX_BODY_BYTES,
        COMPRESS_ALGORITHM=["br", "gzip"],
        COMPRESS_BR_LEVEL=1,
        COMPRESS_LEVEL=1,
        COMPRESS_MIN_SIZE=1400,
        COMPRESS_STREAMS=False,
        # Router answers conditional requests before compression.
        COMPRESS_EVALUATE_CONDITIONAL_REQUEST=False,
    )
    if settings.proxy_count:
        app.wsgi_app = ProxyFix(app.wsgi_app, x_for=settings.proxy_count)  # type: ignore[method-assign]

    load_metadata()
    init_request_log(app, settings.log_level)
    init_error_handlers(app)
    init_database(app, settings.database_url)
    init_storage(app, settings.storage_url)
    init_mail(app, settings)
    init_provider(app, settings)
    init_event_publisher(app, settings.redis_url)
    app.before_request(apply_route_options)
    app.before_request(authenticate_request)
    app.before_request(close_overdue_session_of_viewer)
    init_rate_limits(app, settings)
    Compress(app)

    import_feature_modules("tasks")
    init_celery(app, settings.redis_url)
    register_routers(app, [module.router for module in import_feature_modules("routes")])
    for module in import_feature_modules("cli"):
        app.cli.add_command(module.commands)
    return app
