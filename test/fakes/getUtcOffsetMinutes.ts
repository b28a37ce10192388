import { DAY_MS, MINUTE_MS } from '../../src/domain/durations';

interface ZoneCache {
  formatter: Intl.DateTimeFormat;
  offsetsByMinute: Map<number, number>;
}

const cachesByTimeZone = new Map<string, ZoneCache>();

function getZoneCache(timeZone: string): ZoneCache {
  const cache = cachesByTimeZone.get(timeZone) ?? {
    formatter: new Intl.DateTimeFormat('en-US-u-hc-h23', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    }),
    offsetsByMinute: new Map<number, number>(),
  };
  cachesByTimeZone.set(timeZone, cache);
  return cache;
}

function computeOffset({ formatter }: ZoneCache, epochMinute: number): number {
  const parts = formatter.formatToParts(epochMinute * MINUTE_MS);
  const getField = (type: string) =>
    Number(parts.find(part => part.type === type)?.value);
  const wallTimeMs = Date.UTC(
    getField('year'),
    getField('month') - 1,
    getField('day'),
    getField('hour'),
    getField('minute'),
  );
  return wallTimeMs / MINUTE_MS - epochMinute;
}

function getCachedOffset(cache: ZoneCache, epochMs: number): number {
  const epochMinute = Math.floor(epochMs / MINUTE_MS);
  let offset = cache.offsetsByMinute.get(epochMinute);
  if (offset === undefined) {
    offset = computeOffset(cache, epochMinute);
    cache.offsetsByMinute.set(epochMinute, offset);
  }
  return offset;
}

/**
 * Minutes east of UTC at `epochMs` in the IANA `timeZone`. `Intl` is far slower
 * than the native call, so a day without a transition shares two cached results.
 */
export function getUtcOffsetMinutes(epochMs: number, timeZone: string): number {
  const cache = getZoneCache(timeZone);
  const dayStartMs = Math.floor(epochMs / DAY_MS) * DAY_MS;
  const dayStartOffset = getCachedOffset(cache, dayStartMs);
  return dayStartOffset === getCachedOffset(cache, dayStartMs + DAY_MS)
    ? dayStartOffset
    : getCachedOffset(cache, epochMs);
}
