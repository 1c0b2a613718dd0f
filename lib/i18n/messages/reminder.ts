export const reminderMessages = { tr: {}, en: {} };
