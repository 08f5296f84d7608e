export const NFC_TAG_ROUTES = [];
