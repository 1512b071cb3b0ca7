import { create } from 'zustand';
import { useLanguage } from '@/i18n';
import { formatDayAndClock } from '@/i18n/time';

const TICK_MS = 1000;

const useTicks = create(() => ({ offset: 0, ticks: 0 }));

/** The server's time, whatever the phone's clock says. */
export function serverNow(): number {
  return Date.now() + clockOffset();
}

export function clockOffset(): number {
  return useTicks.getState().offset;
}

export function setClockOffset(offset: number): void {
  useTicks.setState({ offset });
}

/** Renders again only when `derive` gives something new, so have it return a string, number or boolean. */
export function useServerClock<T>(derive: (now: number) => T): T {
  return useTicks(() => derive(Math.floor(serverNow() / TICK_MS) * TICK_MS));
}

/** Such as "Yesterday, 9:30", which changes at midnight. Empty with no time. */
export function useDayAndClock(time: string | null | undefined): string {
  const language = useLanguage();
  return useServerClock((now) => (time ? formatDayAndClock(time, now, language) : ''));
}

/** Rounded down to a whole minute, so that a badge renders once a minute. */
export function useWaitSeconds(since: string | null): number {
  return useServerClock((now) =>
    since ? Math.max(0, Math.floor((now - Date.parse(since)) / 60_000) * 60) : 0,
  );
}

export function startTicking(): () => void {
  const timer = setInterval(() => useTicks.setState(({ ticks }) => ({ ticks: ticks + 1 })), TICK_MS);
  return () => clearInterval(timer);
}
