from kyytitori.core.settings import Settings


def build_settings(database_url, storage_directory, **values):
    return Settings(
        database_url=database_url,
        jwt_secret="test-secret-of-at-least-32-characters",
        public_url="http://127.0.0.1:8000",
        smtp_host="127.0.0.1",
        smtp_port=1025,
        smtp_tls="none",
        mail_from="Kyytitori <noreply@example.com>",
        storage_directory=storage_directory,
        **values,
    )
