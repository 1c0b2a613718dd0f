export interface TimeOfDay {
  hour: number;
  minute: number;
  second: number;
  /** `+HH:MM` or `-HH:MM`. Absent when the text names no time zone. */
  utcOffset?: string;
}

const CLOCK = '(?<hour>2[0-4]|[01]?\\d)[:.](?<minute>[0-5]\\d)(?::(?<second>[0-5]\\d)(?:\\.\\d{1,9})?)?';
/** Keeps "10.05" in "10.05.2027" from being a time. */
const CLOCK_END = '(?![./]?\\d)';
/** A minus sign starts an offset only after seconds, because "09:00-12:00" is a period. */
const UTC_OFFSET =
  '(?<sign>\\+|(?<=:\\d\\d:[\\d.]{2,12} ?|gmt)-)(?<offsetHours>0\\d|1[0-4]):?(?<offsetMinutes>[0-5]\\d)?';

const TIME_OF_DAY = new RegExp(
  `(?:t|[-,|/( ]{0,3}(?:saat ?:? ?|at )?)${CLOCK}${CLOCK_END}` +
    `(?: ?(?<meridiem>am|pm)\\b)?(?: ?(?<utcName>z|gmt|utc)\\b)?(?: ?${UTC_OFFSET})?(?:(?<=\\(.{4,12})\\))?`,
  'y',
);

/** Reads the time of day that follows `index` in `foldedText`: "T10:30:00Z", ", saat 17.00". */
export function readTimeOfDay(
  foldedText: string,
  index: number,
): { time: TimeOfDay; endIndex: number } | undefined {
  TIME_OF_DAY.lastIndex = index;
  const match = TIME_OF_DAY.exec(foldedText);
  if (!match?.groups) return undefined;

  const {
    hour,
    minute,
    second = '0',
    meridiem,
    utcName,
    sign,
    offsetHours,
    offsetMinutes = '00',
  } = match.groups;
  const namedOffset = utcName ? '+00:00' : undefined;
  const time = {
    hour: meridiem ? (Number(hour) % 12) + (meridiem === 'pm' ? 12 : 0) : Number(hour),
    minute: Number(minute),
    second: Number(second),
    utcOffset: sign ? `${sign}${offsetHours}:${offsetMinutes}` : namedOffset,
  };
  return { time, endIndex: index + match[0].length };
}
