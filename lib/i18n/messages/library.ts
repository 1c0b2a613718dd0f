export const libraryMessages = { tr: {}, en: {} };
