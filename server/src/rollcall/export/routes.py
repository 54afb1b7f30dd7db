from flask import Response

from rollcall.core.routing import Access, Router
from rollcall.core.viewer import get_viewer
from rollcall.export.account_data import build_account_export
from rollcall.export.schemas import AccountExport
from rollcall.export.session_log import build_log_csv

router = Router("export")

EXPORT_RATE_LIMIT = "20/hour"


@router.get("/me/export/log", media_type="text/csv", rate_limit=EXPORT_RATE_LIMIT)
def export_log() -> Response:
    """The completed sessions within the rider's history window, newest first."""
    headers = {"Content-Disposition": 'attachment; filename="rollcall-log.csv"'}
    return Response(build_log_csv(get_viewer()), mimetype="text/csv", headers=headers)


@router.get("/me/export/account", access=Access.SIGNED_IN, rate_limit=EXPORT_RATE_LIMIT)
def export_account() -> AccountExport:
    """Everything stored about the account, whatever the rider's history window."""
    return build_account_export(get_viewer().id)
