// The server that serves the web app is the one that it talks to.
export const config = { serverUrl: window.location.origin };
