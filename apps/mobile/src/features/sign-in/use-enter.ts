import { ApiFailure, showFailure, toFailure } from '@printshop/client';
import type { Reply } from '@printshop/contract';
import { useNavigate, useOpenTab } from '../../data/navigation';
import { useSession } from '../../data/session';

const UNREACHABLE = new ApiFailure({ code: 'unreachable', message: "Can't reach sign-in, try again" });

/** Finishes any of the ways in. These screens replace one another, so Back is always where the customer came from. */
export function useEnter<Field>(
  form: Parameters<typeof showFailure<Field>>[0],
): (attempt: Promise<Reply<'signIn'>>) => Promise<void> {
  const navigation = useNavigate();
  const openTab = useOpenTab();
  const { signIn } = useSession();
  return async (attempt) => {
    try {
      await signIn(await attempt);
      if (navigation.canGoBack()) navigation.goBack();
      else openTab('Home');
    } catch (error) {
      showFailure(form, toFailure(error).code === 'unreachable' ? UNREACHABLE : error);
    }
  };
}
