import { DAY_MS } from '../../utils/timing';

const STORAGE_KEY = 'clockCheck';
const MAX_TRUSTED_STEP_MS = 7 * DAY_MS;
const CONFIRMATION_DELAY_MS = DAY_MS;

/**
 * Resolves with whether this launch can trust the phone's date. A long pause between two launches
 * looks like a date that was set far ahead, so it is trusted only once that date has lasted a day.
 */
export async function checkLaunchTime({ clock, preferenceStorage }) {
  const nowTs = clock.now();
  const { trustedTs = nowTs, jumpTs = nowTs } =
    JSON.parse(await preferenceStorage.getItem(STORAGE_KEY)) ?? {};
  const isTrusted =
    nowTs - trustedTs <= MAX_TRUSTED_STEP_MS ||
    nowTs - jumpTs >= CONFIRMATION_DELAY_MS;
  await preferenceStorage.setItem(
    STORAGE_KEY,
    JSON.stringify(
      isTrusted
        ? { trustedTs: nowTs }
        : { trustedTs, jumpTs: Math.min(jumpTs, nowTs) },
    ),
  );
  return isTrusted;
}
