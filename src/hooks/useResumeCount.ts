import { useEffect, useRef, useState } from 'react';
import { MINUTE_MS } from '../domain/time/units';
import { useTickSource } from './useClock';

const MIN_ABSENCE_MS = 30 * MINUTE_MS;

/**
 * How often the screen has come back after a long absence. Ticks stop while it
 * is hidden or the app is in the background, so an absence is a gap in ticks.
 */
export function useResumeCount(): number {
  const { subscribe, getNowMs } = useTickSource();
  const lastTickMs = useRef(getNowMs());
  const [resumeCount, setResumeCount] = useState(0);

  useEffect(() => {
    function checkTickGap(): void {
      const nowMs = getNowMs();
      if (Math.abs(nowMs - lastTickMs.current) >= MIN_ABSENCE_MS) {
        setResumeCount(count => count + 1);
      }
      lastTickMs.current = nowMs;
    }
    checkTickGap();
    return subscribe(checkTickGap);
  }, [subscribe, getNowMs]);

  return resumeCount;
}
