import asyncio

import pytest
from sqlalchemy import make_url
from typer.testing import CliRunner

from dev.databases import create_temporary_database
from kyytitori.cli import app


async def run_command(command, environment):
    """A command starts its own event loop, so it runs in a thread."""
    return await asyncio.to_thread(CliRunner().invoke, app, command, env=environment)


@pytest.mark.parametrize(
    ("changes", "expected_variable"),
    [
        ({"DATABASE_URL": None}, "DATABASE_URL"),
        ({"DATABASE_URL": "sqlite:///kyytitori.db"}, "DATABASE_URL"),
        ({"JWT_SECRET": "short"}, "JWT_SECRET"),
        ({"PUBLIC_URL": "http://kyytitori.example.com"}, "PUBLIC_URL"),
        ({"SMTP_HOST": "smtp.example.com"}, "SMTP_TLS"),
        ({"SMTP_PORT": "smtp"}, "SMTP_PORT"),
        ({"RELAY_PHONE_NUMBER": "+358900000000"}, "RELAY_API_KEY"),
        ({"BILLING_IBAN": "FI00 0000"}, "BILLING_IBAN"),
        ({"MAIL_FROM": "Kyytitori"}, "MAIL_FROM"),
        ({"TRUSTED_PROXIES": "192.0.2.1 192.0.2.2"}, "TRUSTED_PROXIES"),
        ({"TRUSTED_PROXIES": "*"}, "TRUSTED_PROXIES"),
        ({"STORAGE_DIRECTORY": f"{__file__}/storage"}, "STORAGE_DIRECTORY"),
    ],
)
async def test_invalid_setting_gives_one_line(environment, changes, expected_variable):
    result = await run_command("serve", environment | changes)

    (line,) = result.stderr.splitlines()
    assert result.exit_code == 1
    assert expected_variable in line


async def test_settings_error_does_not_print_the_secret(environment):
    result = await run_command("serve", environment | {"JWT_SECRET": "hunter2"})

    assert "hunter2" not in result.output


async def test_several_workers_need_redis(environment):
    result = await run_command("serve --workers 2", environment)

    assert result.exit_code == 1
    assert "REDIS_URL" in result.stderr


async def test_missing_database_gives_one_line(database_url):
    result = await run_command("migrate", {"DATABASE_URL": f"{database_url}_x"})

    (line,) = result.stderr.splitlines()
    assert line.startswith("error: cannot connect to DATABASE_URL")


async def test_migrate_can_be_repeated():
    async with create_temporary_database() as url:
        results = [await run_command("migrate", {"DATABASE_URL": url}) for _ in range(2)]

    assert [result.exit_code for result in results] == [0, 0]


async def test_command_on_an_empty_database_suggests_migrate():
    async with create_temporary_database() as url:
        result = await run_command("operators add olli@example.com", {"DATABASE_URL": url})

    assert "kyytitori migrate" in result.stderr


async def test_server_refuses_a_database_with_pending_migrations(environment):
    async with create_temporary_database() as url:
        result = await run_command("serve", environment | {"DATABASE_URL": url})

    assert result.exit_code == 1
    assert "kyytitori migrate" in result.stderr


async def test_database_address_can_set_sslmode(database, database_url):
    url = make_url(database_url).update_query_dict({"sslmode": "prefer"})

    result = await run_command(
        "migrate", {"DATABASE_URL": url.render_as_string(hide_password=False)}
    )

    assert result.exit_code == 0


async def test_operator_is_added_once(database, environment):
    first = await run_command("operators add Olli@Example.com", environment)
    second = await run_command("operators add olli@example.com", environment)

    assert first.stdout == "Added the operator.\n"
    assert second.stdout == "The operator already exists.\n"


async def test_operator_is_removed(operator, environment):
    result = await run_command(f"operators remove {operator.email.upper()}", environment)

    assert result.stdout == "Removed the operator.\n"


async def test_removal_of_an_unknown_operator_fails(database, environment):
    result = await run_command("operators remove olli@example.com", environment)

    assert result.stderr == "error: 'olli@example.com' is not an operator\n"


async def test_malformed_operator_email_is_refused(database, environment):
    result = await run_command("operators add olli", environment)

    assert result.stderr == "error: 'olli' is not a valid email address\n"
