export const calendarMessages = { tr: {}, en: {} };
