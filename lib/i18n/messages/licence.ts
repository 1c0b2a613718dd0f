export const licenceMessages = { tr: {}, en: {} };
