import type { TFunction } from 'i18next';
import { getOrCreate } from '../collections';
import { findNearestTown, type Coordinates } from '../geo';
import { SENSOR_UNITS, type DayHours, type DutyEvent, type SensorKind } from '../schemas';
import type { DecimalSeparator } from '../text';
import { DAY_MS, getLogDate, getTimezoneAt, HOUR_MS, MINUTE_MS, type Calendar } from '../time';

type Instant = number | string;

export const FULL_DATE: Intl.DateTimeFormatOptions = { year: 'numeric', month: 'short', day: 'numeric' };

const TIME: Intl.DateTimeFormatOptions = { hour: 'numeric', minute: '2-digit' };
const DATE_TIME: Intl.DateTimeFormatOptions = { weekday: 'short', month: 'short', day: 'numeric', ...TIME };

// Memoized because creating an Intl formatter is slow on Hermes.
const dateFormatCache = new Map<string, Intl.DateTimeFormat>();
const numberFormatCache = new Map<string, Intl.NumberFormat>();

/** Formats a duration as H:MM, rounded down so that a countdown never shows more time than is left. */
export function formatClock(durationMs: number): string {
  const minuteCount = Math.floor(durationMs / MINUTE_MS);
  return `${Math.floor(minuteCount / 60)}:${String(minuteCount % 60).padStart(2, '0')}`;
}

/** Formats values in one language, with times in the home terminal's time zone. */
export class Formatter {
  constructor(
    private readonly t: TFunction,
    private readonly calendar: Calendar,
    /** Returns true for an instant whose time needs the name of its zone. */
    private readonly needsZoneLabel: (epochMs: number) => boolean = () => false,
  ) {}

  formatNumber(value: number, options: Intl.NumberFormatOptions = { maximumFractionDigits: 0 }): string {
    const locale = this.t('format.numberLocale');
    return getOrCreate(
      numberFormatCache,
      JSON.stringify([locale, options]),
      () => new Intl.NumberFormat(locale, options),
    ).format(value);
  }

  getDecimalSeparator(): DecimalSeparator {
    return this.formatNumber(0.5, {}).includes(',') ? ',' : '.';
  }

  /** Hermes on iOS does not implement the `signDisplay` option. */
  formatSigned(value: number): string {
    const digits = this.formatNumber(Math.abs(value));
    if (value < 0) return `−${digits}`;
    if (value > 0) return `+${digits}`;
    return digits;
  }

  formatDollars(amount: number, maximumFractionDigits = 2): string {
    const value = this.formatNumber(Math.abs(amount), { minimumFractionDigits: 2, maximumFractionDigits });
    return (amount < 0 ? '−' : '') + this.t('format.dollars', { value });
  }

  formatGallons(gallons: number): string {
    return this.t('format.gallons', { value: this.formatNumber(gallons, { maximumFractionDigits: 2 }) });
  }

  formatMpg(mpg: number): string {
    return this.t('ifta.mpg', {
      value: this.formatNumber(mpg, { minimumFractionDigits: 1, maximumFractionDigits: 2 }),
    });
  }

  formatDayHours({ drivingMinutes, onDutyMinutes, miles }: Omit<DayHours, 'date'>): string {
    return this.t('hoursReport.totals', {
      driving: formatClock(drivingMinutes * MINUTE_MS),
      onDuty: formatClock(onDutyMinutes * MINUTE_MS),
      miles: this.formatMiles(miles),
    });
  }

  formatSensorValue(kind: SensorKind, value: number): string {
    if (kind === 'door') return this.t(value === 0 ? 'sensors.closed' : 'sensors.open');
    const rounded = Math.round(value * 10) / 10;
    return `${rounded < 0 ? '−' : ''}${this.formatNumber(Math.abs(rounded), { maximumFractionDigits: 1 })}\u00a0${SENSOR_UNITS[kind]}`;
  }

  formatQuarter(quarter: string): string {
    return this.t('format.quarter', { year: quarter.slice(0, 4), number: quarter.slice(-1) });
  }

  formatMiles(miles: number): string {
    return this.t('format.miles', { value: this.formatNumber(miles) });
  }

  getLogDate(instant: Instant): string {
    return getLogDate(new Date(instant).getTime(), this.calendar);
  }

  getTimezone(instant: Instant): string {
    return getTimezoneAt(new Date(instant).getTime(), this.calendar);
  }

  /** Unlike a log day, a calendar day always starts at midnight. */
  getCalendarDate(instant: Instant): string {
    return getLogDate(new Date(instant).getTime(), this.getTimezone(instant));
  }

  formatTimeOfDay(minute: number): string {
    return this.formatInstant(minute * MINUTE_MS, { ...TIME, timeZone: 'UTC' });
  }

  hasTwelveHourClock(): boolean {
    return !this.formatInstant(13 * HOUR_MS, { hour: 'numeric', timeZone: 'UTC' }).includes('13');
  }

  formatTime(instant: Instant): string {
    return this.formatLabelledInstant(instant, TIME);
  }

  /** For a time below a heading or a label that names the zone. */
  formatTimeWithoutZone(instant: Instant): string {
    return this.formatInstant(instant, TIME);
  }

  /** Returns the zone's name if a time at `instant` needs it. */
  findZoneLabel(instant: Instant): string | undefined {
    return this.needsZoneLabel(new Date(instant).getTime()) ? this.getZoneName(instant) : undefined;
  }

  formatDateTime(instant: Instant): string {
    return this.formatLabelledInstant(instant, DATE_TIME);
  }

  formatZonedDateTime(instant: Instant): string {
    return `${this.formatInstant(instant, DATE_TIME)}\u00a0${this.getZoneName(instant)}`;
  }

  formatFullDateTime(instant: Instant): string {
    return this.formatLabelledInstant(instant, { ...FULL_DATE, ...TIME });
  }

  /** `date` is YYYY-MM-DD. */
  formatDate(
    date: string,
    options: Intl.DateTimeFormatOptions = { weekday: 'short', month: 'short', day: 'numeric' },
  ): string {
    return this.formatInstant(date, { ...options, timeZone: 'UTC' });
  }

  formatDuration(durationMs: number): string {
    const hours = Math.floor(durationMs / HOUR_MS);
    const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
    if (hours === 0) return this.t('format.minutes', { minutes });
    return minutes === 0 ? this.t('format.hours', { hours }) : this.t('format.hoursAndMinutes', { hours, minutes });
  }

  formatAge(instant: Instant, nowMs: number): string {
    const ageMs = nowMs - new Date(instant).getTime();
    if (ageMs < MINUTE_MS) return this.t('format.justNow');
    if (ageMs < DAY_MS) return this.t('format.ago', { duration: this.formatDuration(ageMs) });
    return this.t('format.daysAgo', { count: Math.floor(ageMs / DAY_MS) });
  }

  formatCoordinates(coordinates: Coordinates): string {
    const { name, jurisdiction, distanceMiles, direction } = findNearestTown(coordinates);
    const town = `${name}, ${jurisdiction}`;
    return distanceMiles === 0
      ? town
      : this.t('format.nearTown', { miles: distanceMiles, direction: this.t(`format.compass.${direction}`), town });
  }

  formatEventLocation({ lat, lon, locationText }: DutyEvent): string {
    return lat === null || lon === null ? locationText : this.formatCoordinates({ lat, lon });
  }

  private formatLabelledInstant(instant: Instant, options: Intl.DateTimeFormatOptions): string {
    const text = this.formatInstant(instant, options);
    const zoneLabel = this.findZoneLabel(instant);
    return zoneLabel ? `${text}\u00a0${zoneLabel}` : text;
  }

  /** Other locales write an offset such as GMT-6, so the English abbreviation is used in every language. */
  private getZoneName(instant: Instant): string {
    const hourAndZone = this.formatInstant(instant, { hour: 'numeric', timeZoneName: 'short' }, 'en-US');
    return hourAndZone.slice(hourAndZone.lastIndexOf(' ') + 1);
  }

  private formatInstant(
    instant: Instant,
    options: Intl.DateTimeFormatOptions,
    locale: string = this.t('format.locale'),
  ): string {
    const zonedOptions = { timeZone: this.getTimezone(instant), ...options };
    const format = getOrCreate(
      dateFormatCache,
      JSON.stringify([locale, zonedOptions]),
      () => new Intl.DateTimeFormat(locale, zonedOptions),
    );
    const text = format.format(new Date(instant));
    // A time such as "13 h 30" or "1:30 PM" must not wrap.
    return text.replace(' h ', '\u00a0h\u00a0').replace(/ ([AP]M)/, '\u00a0$1');
  }
}
