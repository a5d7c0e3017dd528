import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactElement, Suspense } from 'react';
import { type ScreenDefinition, useNavigate } from '../data/navigation';
import { useIsSignedIn } from '../data/session';
import { Button, EmptyState, Skeleton } from '../ui';
import { Screen } from '../widgets/Screen';

/** Loads a screen's code, and keeps a guest at its door. Signing in comes back here. */
export function ScreenGate({ title, needsSignIn, component: Content }: ScreenDefinition): ReactElement {
  const navigation = useNavigate();
  if (!useIsSignedIn() && needsSignIn)
    return (
      <Screen title={title}>
        <EmptyState icon={UserRound} message={needsSignIn}>
          <Button kind="primary" label="Sign in or register" onPress={() => navigation.navigate('SignIn')} />
        </EmptyState>
      </Screen>
    );
  const loading = (
    <Screen title={title}>
      <Skeleton heights={[160, 96, 96]} />
    </Screen>
  );
  return (
    <Suspense fallback={loading}>
      <Content />
    </Suspense>
  );
}
