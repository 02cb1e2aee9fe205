export default {
  size_needed: 'Elija un tamaño.',
  waste_needed: 'Elija qué va a tirar.',
  dates_needed: 'Toque un día de entrega en el calendario.',
  street_missing: 'Agregue la calle y la ciudad, como “100 Main St, Austin, TX 78701”.',
  pin_needed: 'Mueva el marcador al lugar o use su ubicación.',
};
