// Safari reads the address some time after the click.
const KEEP_ADDRESS_MS = 60_000;

/** A browser downloads the file. */
export async function shareCsv(name, bytes) {
  const href = URL.createObjectURL(new Blob([bytes], { type: 'text/csv' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_ADDRESS_MS);
}
