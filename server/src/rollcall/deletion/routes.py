from rollcall.core.routing import Access, Router
from rollcall.core.viewer import get_viewer
from rollcall.deletion import service

router = Router("deletion")


@router.delete("/me", access=Access.SIGNED_IN)
def delete_account() -> None:
    """Delete the account with all its data. The parks that it submitted stay."""
    service.delete_account(get_viewer().id)
