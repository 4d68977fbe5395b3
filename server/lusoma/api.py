"""The routes and error handlers, which need no settings."""

from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from starlette.types import Lifespan

from lusoma import health
from lusoma.account.router import router as account_router
from lusoma.assistant.router import router as assistant_router
from lusoma.auth.router import router as auth_router
from lusoma.errors import register_error_handlers
from lusoma.scan.router import router as scan_router
from lusoma.sync.router import router as sync_router


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    app = FastAPI(
        title="Lusoma API",
        version=version("lusoma"),
        lifespan=lifespan,
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=lambda route: route.name,
    )
    app.add_middleware(GZipMiddleware, compresslevel=6)
    register_error_handlers(app)
    app.include_router(sync_router)
    app.include_router(auth_router)
    app.include_router(assistant_router)
    app.include_router(scan_router)
    app.include_router(account_router)
    app.include_router(health.router)
    return app
