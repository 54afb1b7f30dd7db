"""The server side of dev/fakeBilling.ts: a rider starts and ends their own Pro."""

from datetime import timedelta
from typing import Literal

from rollcall.core.routing import Router
from rollcall.core.schemas import RequestModel
from rollcall.core.viewer import get_viewer
from rollcall.entitlements.service import end_pro, grant_pro

PLAN_DURATIONS = {"monthly": timedelta(days=30), "annual": timedelta(days=365)}

router = Router("purchases")


class PurchaseRequest(RequestModel):
    plan_id: Literal["monthly", "annual"]


@router.post("/dev/purchases")
def purchase_plan(body: PurchaseRequest) -> None:
    grant_pro(get_viewer().id, PLAN_DURATIONS[body.plan_id])


@router.delete("/dev/purchases")
def lapse_purchase() -> None:
    end_pro(get_viewer().id)
