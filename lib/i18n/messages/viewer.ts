export const viewerMessages = { tr: {}, en: {} };
