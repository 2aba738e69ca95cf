import {createBrowserRouter} from 'react-router';
import {Shell} from './layout/Shell';
import {CrashPage, NotFoundPage} from './pages/ErrorPages';
import {AuditLogPage} from './pages/audit/AuditLogPage';
import {CompaniesPage} from './pages/companies/CompaniesPage';
import {CompanyPage} from './pages/companies/CompanyPage';
import {DeletionsPage} from './pages/deletions/DeletionsPage';
import {OverviewPage} from './pages/overview/OverviewPage';
import {ReportPage} from './pages/reports/ReportPage';
import {ReportsPage} from './pages/reports/ReportsPage';
import {StatementsPage} from './pages/statements/StatementsPage';

export const router = createBrowserRouter([
  {
    Component: Shell,
    ErrorBoundary: CrashPage,
    children: [
      {index: true, Component: OverviewPage},
      {path: 'companies', Component: CompaniesPage},
      {path: 'companies/:id', Component: CompanyPage},
      {path: 'reports', Component: ReportsPage},
      {path: 'reports/:id', Component: ReportPage},
      {path: 'deletions', Component: DeletionsPage},
      {path: 'statements', Component: StatementsPage},
      {path: 'audit-log', Component: AuditLogPage},
      {path: '*', Component: NotFoundPage},
    ],
  },
]);
