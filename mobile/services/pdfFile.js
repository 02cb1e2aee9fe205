import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

// iOS takes its margins from here, in points. Android reads the page's own @page rule.
const MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

/** Makes a PDF of the HTML and opens the share sheet on it. */
export async function sharePdf(name, html) {
  const { uri } = await printToFileAsync({ html, margins: MARGINS });
  // The printer's file has a random name, which whoever receives it would see.
  const named = new File(Paths.cache, `${name}.pdf`);
  await new File(uri).move(named, { overwrite: true });
  await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: name });
}
