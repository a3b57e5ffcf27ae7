from anyio import to_thread
from fastapi import APIRouter
from fastapi.responses import RedirectResponse

from pinward.auth.schemas import SessionGrant
from pinward.auth.sessions import start_session
from pinward.dependencies import ClientAddress, ProviderLimiter, RuntimeDep, TransactionDep
from pinward.kakao import service
from pinward.kakao.client import CALLBACK_PATH
from pinward.kakao.schemas import KakaoAuthorization, KakaoExchange, KakaoStart, SignInProviders

router = APIRouter(tags=["auth"])


@router.get("/auth/providers")
async def get_sign_in_providers(runtime: RuntimeDep) -> SignInProviders:
    return SignInProviders(kakao=runtime.services.kakao_client is not None)


@router.post("/auth/kakao/start")
async def start_kakao_login(
    runtime: RuntimeDep, limiter: ProviderLimiter, client_address: ClientAddress, start: KakaoStart
) -> KakaoAuthorization:
    return await to_thread.run_sync(
        service.start_login, runtime, start, client_address, limiter=limiter
    )


@router.get(CALLBACK_PATH, include_in_schema=False)
async def handle_kakao_callback(
    runtime: RuntimeDep,
    limiter: ProviderLimiter,
    state: str = "",
    code: str | None = None,
    error: str | None = None,
) -> RedirectResponse:
    app_url = await to_thread.run_sync(
        service.handle_callback, runtime, state, code, error, limiter=limiter
    )
    return RedirectResponse(app_url)


@router.post("/auth/kakao/exchange")
def exchange_kakao_code(
    transaction: TransactionDep, runtime: RuntimeDep, exchange: KakaoExchange
) -> SessionGrant:
    user = service.redeem_code(transaction, exchange)
    return start_session(transaction, runtime.settings, user)
