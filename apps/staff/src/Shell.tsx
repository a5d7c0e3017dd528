import './floor/floor.css';
import './parts/parts.css';
import { AppShell, Box, Burger, Button, Group, NavLink, Text, Title } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { type ReactElement, Suspense } from 'react';
import { Link, Navigate, Route, Routes, useLocation } from 'react-router';
import { client, reportFailure, useQuery } from './api';
import { MENU_GROUPS, type Page } from './page';
import { pages } from './pages';
import { LoadingRows } from './parts/Loaded';
import { Shortcuts } from './Shortcuts';
import { SignInPage } from './SignInPage';

function Menu({ allowed, onChoose }: { allowed: Page[]; onChoose: () => void }): ReactElement[] {
  const { pathname } = useLocation();
  return MENU_GROUPS.flatMap((group) => {
    const links = allowed.flatMap(({ path, menu }) => (menu?.group === group ? [{ path, ...menu }] : []));
    if (links.length === 0) return [];
    return (
      <Box key={group} role="group" aria-label={group} mb="sm">
        <Text size="xs" fw={600} c="dimmed" px="sm" py={4}>
          {group}
        </Text>
        {links.map(({ path, label, icon: Icon }) => (
          <NavLink
            key={path}
            component={Link}
            to={path}
            label={label}
            py={5}
            bdrs="md"
            leftSection={<Icon size={17} />}
            active={pathname === path || pathname.startsWith(`${path}/`)}
            onClick={onChoose}
          />
        ))}
      </Box>
    );
  });
}

export function Shell(): ReactElement | null {
  const me = useQuery('getStaffMe');
  const shop = useQuery('getShop').data;
  const [isMenuOpen, menu] = useDisclosure();
  if (!me.data) return me.error ? <SignInPage onSignedIn={me.refetch} /> : null;

  const allowed = me.data.role === 'owner' ? pages : pages.filter((page) => !page.ownerOnly);
  return (
    <AppShell
      header={{ height: 52 }}
      navbar={{ width: 190, breakpoint: 'sm', collapsed: { mobile: !isMenuOpen } }}
      padding="md"
      bg="var(--page)"
    >
      <AppShell.Header>
        <Group h="100%" px="md" wrap="nowrap">
          <Burger opened={isMenuOpen} onClick={menu.toggle} hiddenFrom="sm" size="sm" aria-label="Menu" />
          <Title order={4} component="p" flex={1} visibleFrom="sm">
            {shop?.name}
          </Title>
          <Shortcuts pages={allowed} />
          <Text size="sm" c="dimmed" visibleFrom="sm">
            {me.data.name}
          </Text>
          <Button
            variant="default"
            size="xs"
            flex="none"
            ml="auto"
            onClick={() => client.endSession().then(() => location.reload(), reportFailure)}
          >
            Sign out
          </Button>
        </Group>
      </AppShell.Header>
      <AppShell.Navbar p="xs" style={{ overflowY: 'auto' }}>
        <Menu allowed={allowed} onChoose={menu.close} />
      </AppShell.Navbar>
      <AppShell.Main>
        <Suspense fallback={<LoadingRows />}>
          <Routes>
            {allowed.map(({ path, component }) => (
              <Route key={path} path={path} Component={component} />
            ))}
            <Route path="*" element={<Navigate to="/" replace />} />
          </Routes>
        </Suspense>
      </AppShell.Main>
    </AppShell>
  );
}
