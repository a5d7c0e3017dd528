import { AppShell, Burger, Button, Group, Loader, NavLink, Text, Title } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { type ReactElement, Suspense } from 'react';
import { Link, Navigate, Route, Routes, useLocation } from 'react-router';
import { client, reportFailure, useQuery } from './api';
import { floorPages } from './floor/pages';
import { SignInPage } from './SignInPage';

export function Shell(): ReactElement | null {
  const me = useQuery('getStaffMe');
  const shop = useQuery('getShop').data;
  const { pathname } = useLocation();
  const [isMenuOpen, menu] = useDisclosure();
  if (!me.data) return me.error ? <SignInPage onSignedIn={me.refetch} /> : null;

  const pages = floorPages;
  return (
    <AppShell
      header={{ height: 52 }}
      navbar={{ width: 200, breakpoint: 'sm', collapsed: { mobile: !isMenuOpen } }}
      padding="lg"
      bg="var(--page)"
    >
      <AppShell.Header>
        <Group h="100%" px="md" wrap="nowrap">
          <Burger opened={isMenuOpen} onClick={menu.toggle} hiddenFrom="sm" size="sm" aria-label="Menu" />
          <Title order={4} component="p" flex={1}>
            {shop?.name}
          </Title>
          <Text size="sm" c="dimmed" visibleFrom="sm">
            {me.data.name}
          </Text>
          <Button
            variant="default"
            size="xs"
            onClick={() => client.endSession().then(() => location.reload(), reportFailure)}
          >
            Sign out
          </Button>
        </Group>
      </AppShell.Header>
      <AppShell.Navbar p="xs" style={{ overflowY: 'auto' }}>
        {pages.map(
          ({ path, menu: entry }) =>
            entry && (
              <NavLink
                key={path}
                component={Link}
                to={path}
                label={entry.label}
                leftSection={<entry.icon size={17} />}
                active={path === pathname}
                onClick={menu.close}
              />
            ),
        )}
      </AppShell.Navbar>
      <AppShell.Main>
        <Suspense fallback={<Loader aria-label="Loading" />}>
          <Routes>
            {pages.map(({ path, component }) => (
              <Route key={path} path={path} Component={component} />
            ))}
            <Route path="*" element={<Navigate to="/" replace />} />
          </Routes>
        </Suspense>
      </AppShell.Main>
    </AppShell>
  );
}
