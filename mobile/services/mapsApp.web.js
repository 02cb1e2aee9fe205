/** A phone hands these links to its maps app. A new tab keeps this page, and what it has yet to send, open. */
export async function openMapsApp(place) {
  const query = encodeURIComponent(place);
  const link = /iPhone|iPad/.test(navigator.userAgent)
    ? `https://maps.apple.com/?daddr=${query}&dirflg=d`
    : `https://www.google.com/maps/dir/?api=1&destination=${query}`;
  window.open(link, '_blank', 'noopener');
}
