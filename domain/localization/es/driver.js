export default {
  proof_needed: 'Primero agrega una foto.',
  choice_needed: 'Elige una opción.',
  phone_storage_full: 'No se pudo guardar en el teléfono. Libera espacio e inténtalo de nuevo.',
};
