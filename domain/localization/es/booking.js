export default {
  size_needed: 'Elige un tamaño.',
  waste_needed: 'Elige qué vas a tirar.',
  dates_needed: 'Toca un día de entrega en el calendario.',
  street_missing: 'Agrega la calle y la ciudad, como “100 Main St, Austin, TX 78701”.',
  pin_needed: 'Mueve el marcador al lugar o usa tu ubicación.',
};
