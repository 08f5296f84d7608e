import { createBrowserRouter, Navigate, Outlet } from 'react-router';
import { hasPermission } from '@dutytap/domain/permissions';
import { WEB_BASE_PATH } from '@dutytap/domain/web-platform';
import { LoadingIndicator } from '../components/LoadingIndicator';
import { useMember } from '../hooks/useMember';
import { AcceptInvitationPage } from '../pages/auth/AcceptInvitationPage';
import { CrashPage } from '../pages/CrashPage';
import { ForgotPasswordPage } from '../pages/auth/ForgotPasswordPage';
import { ResetPasswordPage } from '../pages/auth/ResetPasswordPage';
import { COMPANY_PAGES, listPermittedPages } from './company-pages';
import { SessionGuard } from './SessionGuard';

function StartPageRedirect() {
  const [startPage] = listPermittedPages(useMember().role);
  return <Navigate to={startPage.path} replace />;
}

function PermissionGuard({ permission }) {
  const { role } = useMember();
  return hasPermission(role, permission) ? <Outlet /> : <StartPageRedirect />;
}

const companyRoutes = COMPANY_PAGES.map(({ path, permission, Component, lazy }) => ({
  element: <PermissionGuard permission={permission} />,
  children: [{ path, Component, lazy }],
}));

export const router = createBrowserRouter(
  [
    {
      ErrorBoundary: CrashPage,
      HydrateFallback: LoadingIndicator,
      children: [
        { path: '/accept-invitation', Component: AcceptInvitationPage },
        { path: '/forgot-password', Component: ForgotPasswordPage },
        { path: '/reset-password', Component: ResetPasswordPage },
        {
          Component: SessionGuard,
          children: [...companyRoutes, { path: '*', Component: StartPageRedirect }],
        },
      ],
    },
  ],
  { basename: WEB_BASE_PATH },
);
