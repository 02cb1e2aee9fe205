import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

// Only names are stored, because iOS moves the document folder when the app is updated.
const folder = () => new Directory(Paths.document, 'unsent-photos');
const fileOf = (name) => new File(folder(), name);

/** Photos that the server doesn't have yet, kept where the system won't clear them as it does its cache. */
export const photoFiles = {
  async keep(name, uri) {
    folder().create({ idempotent: true });
    await new File(uri).copy(fileOf(name));
  },
  /** Null if there is no such photo. */
  uriOf: async (name) => (fileOf(name).exists ? fileOf(name).uri : null),
  async remove(name) {
    if (fileOf(name).exists) fileOf(name).delete();
  },
  share: (name) => shareAsync(fileOf(name).uri, { mimeType: 'image/jpeg', UTI: 'public.jpeg' }),
  /** React Native streams a form's file from its address. */
  formPart: async (uri) => ({ uri, name: 'photo.jpg', type: 'image/jpeg' }),
};
