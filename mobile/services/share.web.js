export async function shareText(text) {
  if (!navigator.share) return false;
  try {
    await navigator.share({ text });
    return true;
  } catch (error) {
    // Closing the sheet is the person's own choice. Anything else means that it never opened.
    return error.name === 'AbortError';
  }
}
