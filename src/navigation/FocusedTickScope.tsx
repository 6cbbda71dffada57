import { useIsFocused } from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { TickContext, useTickSource, type TickSource } from '../hooks/useClock';

type Props = { children: ReactNode };

/** Withholds ticks from a screen while another screen hides it. */
function FocusedTickScope({ children }: Props): ReactElement {
  const source = useTickSource();
  const isFocused = useIsFocused();
  const scopedSource = useMemo<TickSource>(
    () =>
      isFocused
        ? source
        : { getNowMs: source.getNowMs, subscribe: () => () => {} },
    [isFocused, source],
  );
  return <TickContext value={scopedSource}>{children}</TickContext>;
}

/** For a navigator's `screenLayout`. */
export function renderInTickScope({ children }: Props): ReactElement {
  return <FocusedTickScope>{children}</FocusedTickScope>;
}
