// These use the device's locale and time zone.
const DATE_FORMAT = new Intl.DateTimeFormat(undefined, {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
});
const DATE_TIME_FORMAT = new Intl.DateTimeFormat(undefined, {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
});

export function formatDate(date: string | Date): string {
  return DATE_FORMAT.format(new Date(date));
}

export function formatDateTime(date: string | Date): string {
  return DATE_TIME_FORMAT.format(new Date(date));
}
