from datetime import datetime
from typing import Any

from rollcall.core.schemas import ResponseModel


class AccountExport(ResponseModel):
    exported_at: datetime
    account: dict[str, Any]
    # The account's rows by kind, such as `sessions` and `reviews`.
    records: dict[str, list[dict[str, Any]]]
