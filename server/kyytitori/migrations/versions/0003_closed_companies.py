"""Release the drivers of companies that have no admin, and erase the unapproved ones"""

from alembic import op

revision = "0003"
down_revision = "0002"

COMPANIES_WITHOUT_ADMIN = """
    SELECT id FROM companies
    WHERE NOT EXISTS (SELECT FROM users WHERE company_id = companies.id AND role = 'companyAdmin')"""
# Closing an unapproved company clears its business ID.
CLOSED_UNAPPROVED_COMPANIES = "SELECT id FROM companies WHERE business_id = ''"


def upgrade() -> None:
    op.execute(f"""
        UPDATE drivers
        SET removed_at = coalesce(removed_at, now()), vehicle_id = NULL,
            return_to_lat = NULL, return_to_lng = NULL, return_to_label = NULL
        WHERE company_id IN ({COMPANIES_WITHOUT_ADMIN})""")
    op.execute(f"""
        UPDATE users SET role = NULL, company_id = NULL
        WHERE role = 'driver' AND company_id IN ({COMPANIES_WITHOUT_ADMIN})""")
    op.execute(f"DELETE FROM vehicles WHERE company_id IN ({CLOSED_UNAPPROVED_COMPANIES})")
    op.execute(f"""
        UPDATE companies SET name = 'Deleted company', address = '', license_number = ''
        WHERE id IN ({CLOSED_UNAPPROVED_COMPANIES})""")


def downgrade() -> None:
    """The schema is unchanged, and erased data cannot be restored."""
