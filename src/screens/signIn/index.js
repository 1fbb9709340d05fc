export const signedOutScreens = [];
