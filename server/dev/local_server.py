"""What the development server and the end-to-end test server share."""

from pathlib import Path

import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.mail_sink import MailSink
from kyytitori.core.logging import configure_logging
from kyytitori.core.settings import Settings
from kyytitori.main import build_uvicorn_options


def build_local_settings(
    *, database_url: str, port: int, mail_sink: MailSink, jwt_secret: str, storage_directory: Path
) -> Settings:
    return Settings.model_validate(
        {
            "database_url": database_url,
            "jwt_secret": jwt_secret,
            "public_url": f"http://127.0.0.1:{port}",
            "smtp_host": "127.0.0.1",
            "smtp_port": mail_sink.controller.port,
            "smtp_tls": "none",
            "mail_from": "Kyytitori <noreply@example.com>",
            "storage_directory": storage_directory,
            "relay_phone_number": "+358900000000",
            "relay_api_key": jwt_secret,
            "billing_name": "Kyytitori Oy",
            "billing_address": "Esimerkkikatu 1, 00100 Helsinki",
            "billing_business_id": "1234567-1",
            "billing_iban": "FI21 1234 5600 0007 85",
            "billing_bic": "NDEAFIHH",
        }
    )


def create_local_server(
    app: FastAPI, settings: Settings, *, host: str, port: int
) -> uvicorn.Server:
    # The browser preview is served from another loopback port.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://127\.0\.0\.1:\d+",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    configure_logging("WARNING")
    options = build_uvicorn_options(settings)
    return uvicorn.Server(uvicorn.Config(app, host=host, port=port, **options))
