export const openingLink = async () => window.location.href;

// In a browser a link loads the page anew.
export const watchLinks = () => () => {};
