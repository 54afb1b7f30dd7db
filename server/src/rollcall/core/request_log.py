"""One log line a request. It names the route's pattern, so it holds no token, id or position."""

import logging
import time

from flask import Flask, Response, g, request

logger = logging.getLogger("rollcall.requests")


def init_request_log(app: Flask, log_level: str) -> None:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s %(message)s")
    logging.getLogger("rollcall").setLevel(log_level)
    app.before_request(_record_start_time)
    app.after_request(_log_request)


def _record_start_time() -> None:
    g.start_time = time.perf_counter()


def _log_request(response: Response) -> Response:
    duration_ms = (time.perf_counter() - g.start_time) * 1000
    rule = request.url_rule or "(no route)"
    logger.info("%s %s %d %.1f ms", request.method, rule, response.status_code, duration_ms)
    return response
