import { NOTIFICATION_TYPES, type NotificationSettings } from '@printshop/contract';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { AppState, Linking, Platform } from 'react-native';
import { useAction, useQuery } from '../../data/api';
import { localNotifications } from '../../platform/local-notifications';
import { Card, Notice, Text, ToggleRow } from '../../ui';
import { Pending } from '../../widgets/Pending';
import { Screen } from '../../widgets/Screen';
import { KINDS } from './kinds';

function PermissionNotice(): ReactElement | null {
  const [state, setState] = useState<'allowed' | 'off' | 'refused'>('allowed');
  useEffect(() => {
    const check = (): void =>
      void localNotifications
        .isAllowed()
        .then((isOn) => setState((was) => (isOn ? 'allowed' : was === 'allowed' ? 'off' : was)));
    check();
    const listener = AppState.addEventListener('change', check);
    return () => listener.remove();
  }, []);
  async function ask(): Promise<void> {
    await localNotifications.askPermission();
    setState((await localNotifications.isAllowed()) ? 'allowed' : 'refused');
  }
  if (state === 'allowed') return null;
  if (state === 'off')
    return (
      <Notice
        tone="measure"
        message="Alerts are off on this device."
        action={{ label: 'Turn on alerts', onPress: ask }}
      />
    );
  return Platform.OS === 'web' ? (
    <Notice tone="warning" message="This browser blocks alerts. Allow notifications in its site settings." />
  ) : (
    <Notice
      tone="warning"
      message="Allow notifications in Settings."
      action={{ label: 'Open Settings', onPress: () => Linking.openSettings() }}
    />
  );
}

function Toggles({ saved }: { saved: NotificationSettings }): ReactElement {
  const [save, saving] = useAction('setNotificationSettings');
  const [changed, setChanged] = useState<NotificationSettings>();
  const settings = changed ?? saved;
  // Saves go one after another, so that quick taps end on the last one.
  const lastSave = useRef<Promise<unknown>>(Promise.resolve());
  function change(changes: Partial<NotificationSettings>): void {
    const wanted = { ...settings, ...changes };
    setChanged(wanted);
    lastSave.current = lastSave.current.then(() => save(wanted)).catch(() => setChanged(undefined));
  }
  return (
    <>
      {saving.error && <Notice tone="error" title="Not saved" message={saving.error.message} />}
      <Card>
        {NOTIFICATION_TYPES.map((type) => (
          <ToggleRow
            key={type}
            label={KINDS[type].label}
            detail={KINDS[type].detail}
            value={!settings.mutedTypes.includes(type)}
            onChange={(isOn) =>
              change({
                mutedTypes: isOn
                  ? settings.mutedTypes.filter((muted) => muted !== type)
                  : [...settings.mutedTypes, type],
              })
            }
          />
        ))}
      </Card>
      <Card>
        <ToggleRow
          label="Email me too"
          detail="The updates that are on above"
          value={settings.byMail}
          onChange={(byMail) => change({ byMail })}
        />
      </Card>
    </>
  );
}

export default function NotificationSettingsScreen(): ReactElement {
  const settings = useQuery('getNotificationSettings');
  return (
    <Screen title="Notification settings" narrow actions={null}>
      <PermissionNotice />
      {settings.data ? <Toggles saved={settings.data} /> : <Pending of={[settings]} heights={[500, 80]} />}
      <Text variant="caption" tone="secondary">
        Updates that you switch off still appear in your list of notifications.
      </Text>
    </Screen>
  );
}
