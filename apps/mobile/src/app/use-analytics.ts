import { useEffect } from 'react';
import { startAnalytics, stopAnalytics } from '../data/analytics';
import { client, useQuery } from '../data/api';
import { useOffline } from '../data/connection';
import { useMe } from '../data/session';

/** Runs analytics only for a signed-in customer who allows them. A guest could be one who has opted out. */
export function useAnalytics(): void {
  const me = useMe().currentData;
  const isOffline = useOffline();
  const allowedFor = me && !me.analyticsOptOut && !isOffline ? me.id : undefined;
  const { key, host } = useQuery('getAppServices', undefined, { skip: !allowedFor }).data?.analytics ?? {};
  useEffect(() => {
    if (!allowedFor || !key || !host) return undefined;
    // The saved profile may predate an opt-out on another device.
    startAnalytics({ key, host }, async () => !(await client.call('getMe')).analyticsOptOut).catch(
      () => undefined,
    );
    return stopAnalytics;
  }, [allowedFor, key, host]);
}
